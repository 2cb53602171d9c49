import { useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Column } from '../../components/common/Stack';
import { getDefaultRadiusKm, MeetupFilters } from '../../components/meetups/MeetupFilters';
import { MeetupList } from '../../components/meetups/MeetupList';
import { HomeCityPrompt } from '../../components/pockets/HomeCityPrompt';
import { OriginRow } from '../../components/pockets/OriginRow';
import { useOrigin } from '../../hooks/useOrigin';

const SECTIONS = [
  { value: 'upcoming', label: 'What’s on' },
  { value: 'going', label: 'My meet-ups' },
];
const NO_FILTERS = { pocketId: null, radiusKm: null };

function getInitialFilters({ pocketId = null, isAnyDistance = false } = {}) {
  return { pocketId, radiusKm: isAnyDistance ? null : getDefaultRadiusKm(pocketId) };
}

function UpcomingMeetups({ origin, filters, onChangeFilters, onBrowsePockets }) {
  const { pocketId } = filters;
  const radiusKm = origin && filters.radiusKm;
  const header = (
    <Column gap="xs">
      <OriginRow />
      <HomeCityPrompt />
      <MeetupFilters
        origin={origin}
        pocketId={pocketId}
        radiusKm={radiusKm}
        onChange={(changes) => onChangeFilters({ ...filters, ...changes })}
      />
    </Column>
  );
  const action =
    pocketId || radiusKm
      ? { label: 'Show all meet-ups', onPress: () => onChangeFilters(NO_FILTERS) }
      : { label: 'Browse Pockets', onPress: onBrowsePockets };

  return (
    <MeetupList
      filter={radiusKm ? { pocketId, radiusKm, ...origin } : { pocketId }}
      header={header}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="Nothing planned here yet"
          message="New meet-ups appear as soon as they’re announced."
          action={action}
        />
      }
    />
  );
}

function AttendedMeetups({ onBrowse }) {
  const emptyState = (
    <EmptyState
      icon="footsteps-outline"
      title="Your diary is open"
      message="Tap Going on a meet-up and it’ll be waiting here."
      action={{ label: 'See what’s on', onPress: onBrowse }}
    />
  );
  return <MeetupList filter={{ isGoing: true }} emptyState={emptyState} />;
}

export function MeetupsScreen({ navigation, route }) {
  const { origin } = useOrigin({ shouldRequestPosition: true });
  const [section, setSection] = useState('upcoming');
  const [filters, setFilters] = useState(getInitialFilters(route.params));
  const header = (
    <>
      <ScreenHeader title="Meet-ups" />
      <SegmentedControl options={SECTIONS} value={section} onChange={setSection} />
      <CachedDataBanner />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {section === 'upcoming' ? (
        <UpcomingMeetups
          origin={origin}
          filters={filters}
          onChangeFilters={setFilters}
          onBrowsePockets={() =>
            navigation.popTo('Tabs', { screen: 'Community', params: { section: 'pockets' } })
          }
        />
      ) : (
        <AttendedMeetups onBrowse={() => setSection('upcoming')} />
      )}
    </Screen>
  );
}
