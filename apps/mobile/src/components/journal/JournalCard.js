import { countWords } from '@daystone/domain/journal';
import { useNavigation } from '@react-navigation/native';
import { useAccountState } from '../../hooks/useAccount';
import { useJournalDay } from '../../hooks/useJournalDay';
import { useToday } from '../../hooks/useToday';
import { selectEntry } from '../../store/journal';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatCount } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function describeToday(entry, journalDay) {
  if (entry) {
    const detail = `${formatCount(countWords(entry.body), 'word')} today`;
    return { status: 'Written', detail, action: 'Add more' };
  }
  const detail = journalDay ? `Day ${journalDay.dayNumber}’s prompt is waiting` : 'Opens on day 1';
  return { status: 'Not yet', detail, action: 'Write' };
}

/** The Dashboard's card for today's entry. */
export function JournalCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const entry = useAccountState((state) => selectEntry(state, today));
  const { status, detail, action } = describeToday(entry, useJournalDay(today));

  return (
    <Touchable
      label={`Today’s journal entry: ${status}. ${detail}`}
      onPress={() => navigation.navigate('JournalEditor', { date: today })}
      style={styles.target}
    >
      <Card style={styles.card}>
        <Text variant="overline" color="accentText">
          Journal
        </Text>
        <Column style={styles.summary}>
          <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {status}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Column>
        <Row justify="center" style={styles.action}>
          <Icon name="create-outline" size={17} />
          <Text variant="smallStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {action}
          </Text>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flex: 1 },
  card: { flexGrow: 1 },
  summary: { flexGrow: 1 },
  action: { borderRadius: radii.pill, padding: spacing.sm, backgroundColor: colors.surfaceMuted },
}));
