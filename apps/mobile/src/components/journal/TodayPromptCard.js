import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalDay } from '../../hooks/useJournalDay';
import { useToday } from '../../hooks/useToday';
import { selectIsWritten } from '../../store/journal';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

export function TodayPromptCard() {
  const navigation = useNavigation();
  const today = useToday();
  const journalDay = useJournalDay(today);
  const isWritten = useAccountState((state) => selectIsWritten(state, today));

  if (!journalDay) return null;
  return (
    <Card variant="accent">
      <Row justify="space-between" isWrapping>
        <Text variant="overline" color="onAccentMuted">
          Today · Day {journalDay.dayNumber}
        </Text>
        {isWritten && (
          <Row gap="xs">
            <Icon name="checkmark-circle" color="onAccent" size={16} />
            <Text variant="captionStrong" color="onAccent">
              Written
            </Text>
          </Row>
        )}
      </Row>
      <Text variant="prose" color="onAccent">
        {journalDay.prompt ?? 'Today’s prompt is on its way. You can write without it.'}
      </Text>
      <Button
        variant="onAccent"
        isCompact
        label={isWritten ? 'Keep writing' : 'Write today’s entry'}
        onPress={() => navigation.navigate('JournalEditor', { date: today })}
      />
    </Card>
  );
}
