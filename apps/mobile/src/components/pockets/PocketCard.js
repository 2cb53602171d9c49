import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, roundCorners, spacing } from '../../styles/layout';
import { formatCount } from '../../utils/formatNumbers';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Landscape } from '../meetups/Landscape';
import { joinDetails } from '../meetups/meetupDisplay';

/** A badge with `statusText`, or `trailing`, ends the pressable area. `action` is beside it. */
export function PocketCard({ pocket, locationText, statusText, trailing, action, onPress }) {
  const isLargeText = useIsLargeText();
  const { id, name, memberCount, upcomingMeetupCount } = pocket;
  const activityText = joinDetails(
    formatCount(memberCount, 'member'),
    upcomingMeetupCount > 0 && formatCount(upcomingMeetupCount, 'meet-up'),
  );

  return (
    <Card style={styles.card}>
      <Touchable
        label={compact([name, locationText, activityText, statusText]).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        {!isLargeText && <Landscape seed={id} style={styles.artwork} />}
        <Column isFlexible>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="textMuted">
            {locationText}
          </Text>
          <Text variant="caption" color="accentText" style={styles.activity}>
            {activityText}
          </Text>
        </Column>
        {Boolean(statusText) && <Badge label={statusText} isMuted />}
        {trailing}
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artwork: { ...roundCorners(radii.control), width: 64, height: 68 },
  activity: { marginTop: 2 },
});
