import { summarizeDeepWork } from '@daystone/domain/deepWorkSummary';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useDeepWorkPeriod } from '../../hooks/useDeepWorkPeriod';
import { useIsPremium } from '../../hooks/useIsPremium';
import { selectSessions } from '../../store/deepWorkSessions';
import { spacing } from '../../styles/layout';
import { formatDuration } from '../../utils/formatNumbers';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { PagedHeading } from '../common/PagedHeading';
import { PremiumLock } from '../common/PremiumLock';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { FocusAreaChart } from './FocusAreaChart';

function UnitChips({ unit, selectUnit }) {
  const isPremium = useIsPremium();
  return (
    <Row gap="xs">
      <Chip
        label="Week"
        variant="muted"
        isSelected={unit === 'week'}
        onPress={() => selectUnit('week')}
      />
      <Chip
        label="Chapter"
        accessibilityLabel={isPremium ? 'Chapter' : 'Chapter, Premium'}
        icon={isPremium ? undefined : 'lock-closed'}
        variant="muted"
        isSelected={unit === 'chapter'}
        onPress={() => selectUnit('chapter')}
      />
    </Row>
  );
}

function PeriodHeading({ unit, title, hasPrevious, hasNext, selectPrevious, selectNext }) {
  return (
    <PagedHeading
      previous={{ label: `Previous ${unit}`, isDisabled: !hasPrevious, onPress: selectPrevious }}
      next={{ label: `Next ${unit}`, isDisabled: !hasNext, onPress: selectNext }}
    >
      <Text role="heading" variant="overline" color="accentText" aria-live="polite">
        {title}
      </Text>
    </PagedHeading>
  );
}

/** The total of one week or chapter, and its split by focus area where the plan includes that. */
export function PeriodCard() {
  const period = useDeepWorkPeriod();
  const sessions = useAccountState(selectSessions);
  const { totalMinutes, days, shares } = summarizeDeepWork(sessions, period.range);

  return (
    <Card style={styles.card}>
      <Column>
        <PeriodHeading {...period} />
        <Row justify="space-between" isWrapping>
          <Column>
            <Text variant="heading">{formatDuration(totalMinutes)}</Text>
            <Text variant="caption" color="textMuted">
              {period.dateText}
            </Text>
          </Column>
          <UnitChips {...period} />
        </Row>
      </Column>
      {period.isLocked ? (
        <PremiumLock
          title="See the full picture"
          message="Premium splits every week and chapter by focus area."
        />
      ) : (
        <FocusAreaChart days={days} shares={shares} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
});
