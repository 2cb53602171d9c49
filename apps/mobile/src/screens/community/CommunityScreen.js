import { useState } from 'react';
import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { FloatingButton } from '../../components/common/FloatingButton';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Column } from '../../components/common/Stack';
import { TabHeader } from '../../components/common/TabHeader';
import { Leaderboard } from '../../components/community/Leaderboard';
import { PostFeed } from '../../components/community/PostFeed';
import { PocketList } from '../../components/pockets/PocketList';
import { useIsOnline } from '../../hooks/useIsOnline';

const SECTIONS = [
  { value: 'feed', label: 'Feed' },
  { value: 'leaderboards', label: 'Leaderboards' },
  { value: 'pockets', label: 'Pockets' },
];

const DEFAULT_SELECTION = { section: 'feed', period: 'week' };

/** New `params` replace the selection. Pressing the tab clears them, which must keep it. */
function useSelection(params) {
  const [selection, setSelection] = useState({ ...DEFAULT_SELECTION, ...params });
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setSelection({ ...DEFAULT_SELECTION, ...params });
  }
  return [selection, setSelection];
}

export function CommunityScreen({ navigation, route }) {
  const [{ section, period }, setSelection] = useSelection(route.params);
  const isOnline = useIsOnline();

  const header = (
    <Column gap="md">
      <TabHeader subtitle="Members only" title="Community">
        <IconButton
          label="Meet-ups"
          icon="calendar-outline"
          variant="surface"
          onPress={() => navigation.navigate('Meetups')}
        />
        <IconButton
          label="Library"
          icon="library-outline"
          variant="surface"
          onPress={() => navigation.navigate('Library')}
        />
      </TabHeader>
      <SegmentedControl
        options={SECTIONS}
        value={section}
        onChange={(value) => setSelection({ section: value, period })}
      />
      <CachedDataBanner />
    </Column>
  );
  const postButton = (
    <FloatingButton
      label="Post"
      icon="create-outline"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('ComposePost')}
    />
  );

  return (
    <Screen header={header} floatingButton={section === 'feed' && postButton} isScrollable={false}>
      {section === 'feed' && <PostFeed />}
      {section === 'leaderboards' && (
        <Leaderboard
          period={period}
          onChangePeriod={(value) => setSelection({ section, period: value })}
        />
      )}
      {section === 'pockets' && <PocketList />}
    </Screen>
  );
}
