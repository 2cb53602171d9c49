import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import { formatNumber } from '../../utils/formatNumbers';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MemberAvatar } from '../community/MemberAvatar';
import { formatAttendance, formatAvailability } from './meetupDisplay';

function AttendeePreview({ meetup: { id, attendeeCount, attendeePreview } }) {
  const navigation = useNavigation();
  const remainingCount = attendeeCount - attendeePreview.length;
  const hasRemainder = attendeePreview.length > 0 && remainingCount > 0;

  return (
    <Touchable
      label="See who’s going"
      onPress={() => navigation.navigate('MeetupAttendees', { meetupId: id })}
      style={styles.preview}
    >
      <Row gap="xs">
        {attendeePreview.map((attendee) => (
          <MemberAvatar key={attendee.id} member={attendee} size={36} />
        ))}
      </Row>
      <Text variant="small" color="textMuted" style={styles.remainder}>
        {hasRemainder ? `and ${formatNumber(remainingCount)} more` : 'See who'}
      </Text>
      <Icon name="chevron-forward" color="textMuted" size={18} />
    </Touchable>
  );
}

export function AttendanceCard({ meetup }) {
  const { attendeeCount, capacity, status } = meetup;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyMedium">{formatAttendance(meetup)}</Text>
        <Badge label={formatAvailability(meetup)} isMuted={status !== 'open'} />
      </Row>
      <ProgressBar label="Places taken" fraction={attendeeCount / capacity} />
      {attendeeCount > 0 && <AttendeePreview meetup={meetup} />}
      {attendeeCount === 0 && status === 'open' && (
        <Text variant="small" color="textMuted">
          No names down yet. Someone has to be first.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  preview: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  remainder: { flex: 1 },
});
