import { getWeekChartRange, summarizeDeepWork } from '@daystone/domain/deepWorkSummary';
import { isTimerPaused } from '@daystone/domain/deepWorkTimer';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../hooks/useAccount';
import { useElapsedSeconds } from '../../hooks/useElapsedSeconds';
import { useFocusArea } from '../../hooks/useFocusArea';
import { useToday } from '../../hooks/useToday';
import { selectSessions } from '../../store/deepWorkSessions';
import { selectTimer } from '../../store/deepWorkTimer';
import { radii, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDate } from '../../utils/formatDates';
import { formatDuration } from '../../utils/formatNumbers';
import { BarChart } from '../common/BarChart';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeDays, formatCountdown } from './deepWorkText';

function WeekFace({ totalMinutes, days }) {
  const bars = days.map(({ date, minutes }) => ({
    label: formatDate(date, 'weekdayNarrow'),
    value: minutes,
  }));
  return (
    <Card style={styles.face}>
      <Text variant="overline" color="accentText">
        Deep work
      </Text>
      <Column style={styles.figure}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDuration(totalMinutes)}
        </Text>
        <Text variant="caption" color="textMuted">
          this week
        </Text>
      </Column>
      <BarChart bars={bars} summary={describeDays(days)} height={36} gap="sm" />
    </Card>
  );
}

function TimerProgress({ timer }) {
  const focusArea = useFocusArea(timer.focusAreaId);
  const elapsedSeconds = useElapsedSeconds(timer);
  const targetSeconds = timer.targetMinutes * 60;
  return (
    <>
      <Column style={styles.figure}>
        <Text
          variant="section"
          color="onHero"
          isTabular
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.digits}
        >
          {formatCountdown(targetSeconds - elapsedSeconds)}
        </Text>
        <Text variant="caption" color="onHeroMuted" numberOfLines={2}>
          {isTimerPaused(timer) ? `Paused · ${focusArea.name}` : focusArea.name}
        </Text>
      </Column>
      <ProgressBar
        label="Session progress"
        fraction={Math.min(elapsedSeconds / targetSeconds, 1)}
        isOnHero
      />
    </>
  );
}

function TimerFace({ timer, weekText }) {
  return (
    <Card variant="hero" style={styles.face}>
      <Row justify="space-between" isWrapping>
        <Text variant="overline" color="accent">
          Deep work
        </Text>
        <Icon name={isTimerPaused(timer) ? 'pause' : 'timer-outline'} color="accent" size={16} />
      </Row>
      <TimerProgress timer={timer} />
      <Text variant="caption" color="onHeroMuted">
        {weekText}
      </Text>
    </Card>
  );
}

/** The Dashboard's half-width card: this week's time, or the timer while there is one. */
export function DeepWorkCard() {
  const navigation = useNavigation();
  const today = useToday();
  const timer = useAccountState(selectTimer);
  const sessions = useAccountState(selectSessions);
  const week = summarizeDeepWork(sessions, getWeekChartRange(today));
  const weekText = `${formatDuration(week.totalMinutes)} this week`;

  return (
    <Touchable
      label={timer ? `Deep work, session in progress, ${weekText}` : `Deep work, ${weekText}`}
      onPress={() => navigation.navigate('DeepWork')}
      style={styles.card}
    >
      {timer ? <TimerFace timer={timer} weekText={weekText} /> : <WeekFace {...week} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  face: { flexGrow: 1, borderRadius: radii.card, padding: spacing.base, gap: spacing.sm },
  figure: { flexGrow: 1 },
  digits: { fontSize: 26, lineHeight: 32 },
});
