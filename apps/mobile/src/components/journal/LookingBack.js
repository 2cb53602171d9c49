import { listEarlierPromptDates } from '@daystone/domain/journal';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalDay } from '../../hooks/useJournalDay';
import { selectEntry } from '../../store/journal';
import { selectChapters } from '../../store/selectors';
import { spacing } from '../../styles/layout';
import { formatDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { ExpandableText } from './ExpandableText';
import { formatDayLabel } from './formatDayLabel';

function selectAnswers(state, dates) {
  return dates.map((date) => selectEntry(state, date)).filter((entry) => entry?.mode === 'prompt');
}

function EarlierAnswer({ entry }) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="overline" color="accentText">
          {formatDayLabel(useJournalDay(entry.date))}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDate(entry.date, 'shortWithYear')}
        </Text>
      </Row>
      <ExpandableText text={entry.body} />
    </Card>
  );
}

/** Opens the answers to the prompt of `journalDay` from earlier chapters, if there are any. */
export function LookingBack({ journalDay }) {
  const [isVisible, setIsVisible] = useState(false);
  const dates = listEarlierPromptDates(useAccountState(selectChapters), journalDay);
  const answers = useAccountState(useShallow((state) => selectAnswers(state, dates)));

  function showAnswers() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  if (answers.length === 0) return null;
  return (
    <>
      <ListCard>
        <ListRow
          icon="time-outline"
          title="Looking back"
          subtitle={`${formatCount(answers.length, 'earlier answer')} to this prompt`}
          onPress={showAnswers}
        />
      </ListCard>
      <Sheet title="Looking back" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <Text variant="prose" color="textMuted" style={styles.prompt}>
          {journalDay.prompt}
        </Text>
        {answers.map((entry) => (
          <EarlierAnswer key={entry.date} entry={entry} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: spacing.xs },
});
