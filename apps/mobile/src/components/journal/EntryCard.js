import { buildExcerpt } from '@daystone/domain/journalSearch';
import { useNavigation } from '@react-navigation/native';
import { useJournalDay } from '../../hooks/useJournalDay';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { formatRelativeDate } from '../../utils/formatDates';
import { Card } from '../common/Card';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** An entry's excerpt. With `searchTerms` it shows their first match and names the chapter. */
export function EntryCard({ entry, searchTerms }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { chapter, dayNumber, prompt } = useJournalDay(entry.date);
  const title = `${formatRelativeDate(entry.date, useToday())} · Day ${dayNumber}`;
  const segments = buildExcerpt(entry.body, searchTerms ?? []);

  function renderSegment({ text, isMatch }, index) {
    if (!isMatch) return text;
    return (
      <Text key={index} variant="smallStrong" color="onAccent" style={styles.match}>
        {text}
      </Text>
    );
  }

  return (
    <Touchable
      label={`${title}: ${segments.map(({ text }) => text).join('')}`}
      onPress={() => navigation.navigate('JournalEditor', { date: entry.date })}
    >
      <Card style={styles.card}>
        <Row justify="space-between" isWrapping>
          <Text variant="overline" color="accentText">
            {title}
          </Text>
          {searchTerms && (
            <Text variant="caption" color="textMuted">
              Chapter {chapter.number}
            </Text>
          )}
        </Row>
        {entry.mode === 'prompt' && prompt && <Text style={styles.prompt}>{prompt}</Text>}
        <Text variant="small" color="textMuted" numberOfLines={3}>
          {segments.map(renderSegment)}
        </Text>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6 },
  prompt: { fontFamily: fonts.serifStrong },
  match: { backgroundColor: colors.accent },
}));
