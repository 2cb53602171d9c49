import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { formatDuration, formatNumber, formatPercent } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

function formatRange({ startDate, endDate }) {
  return startDate === endDate ? 'Today' : `${formatDate(startDate, 'shortWithYear')} to today`;
}

function TotalTile({ icon, label, value }) {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Row gap="xs">
        <Icon name={icon} color="accentText" size={16} />
        <Text variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
    </Card>
  );
}

export function InsightTotals({ totals, range }) {
  const { completionRate, xp, deepWorkMinutes, entryCount } = totals;
  return (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {formatRange(range)}
      </Text>
      <Row gap="md" align="stretch">
        <TotalTile
          icon="checkmark-circle-outline"
          label="Habits kept"
          value={formatPercent(completionRate)}
        />
        <TotalTile icon="flash-outline" label="XP earned" value={formatNumber(xp)} />
      </Row>
      <Row gap="md" align="stretch">
        <TotalTile icon="timer-outline" label="Deep work" value={formatDuration(deepWorkMinutes)} />
        <TotalTile icon="book-outline" label="Journal entries" value={formatNumber(entryCount)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: spacing.md, gap: spacing.xs },
  label: { flexShrink: 1 },
});
