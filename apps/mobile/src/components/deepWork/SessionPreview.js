import { useFocusArea } from '../../hooks/useFocusArea';
import { formatDuration } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { formatSessionTimes } from './deepWorkText';

function describeTimes(times) {
  const pausedMinutes = Math.round(times.pausedSeconds / 60);
  const pauseText = pausedMinutes > 0 ? `, with ${formatDuration(pausedMinutes)} paused` : '';
  return formatSessionTimes(times) + pauseText;
}

/** Shows the session that the editor would save. `times` is null while its length is invalid. */
export function SessionPreview({ focusAreaId, times }) {
  const { name } = useFocusArea(focusAreaId);
  return (
    <Card variant="hero">
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {name}
        </Text>
        <Text variant="display" color="onHero">
          {times ? formatDuration(times.minutes) : '–'}
        </Text>
        <Text variant="small" color="onHeroMuted">
          {times ? describeTimes(times) : 'A session lasts from a minute to four hours.'}
        </Text>
      </Column>
    </Card>
  );
}
