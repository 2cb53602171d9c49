import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../utils/formatNumbers';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { LandscapeHero } from '../meetups/LandscapeHero';

export function PocketSummary({ pocket }) {
  const navigation = useNavigation();
  const { id, name, city, radiusKm, memberCount, upcomingMeetupCount, isMember } = pocket;

  return (
    <>
      <LandscapeHero
        seed={id}
        overline={formatCount(memberCount, 'member')}
        title={name}
        isCompact={isMember}
      >
        <Text variant="small" color="onHeroMuted">
          For men within {radiusKm} km of {city}
        </Text>
      </LandscapeHero>
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="Meet-ups"
          subtitle={
            upcomingMeetupCount > 0 ? `${upcomingMeetupCount} coming up` : 'None planned yet'
          }
          onPress={() => navigation.navigate('Meetups', { pocketId: id })}
        />
        {!isMember && (
          <ListRow
            icon="lock-closed-outline"
            title="A private feed"
            subtitle="Join to read it and to post"
          />
        )}
      </ListCard>
    </>
  );
}
