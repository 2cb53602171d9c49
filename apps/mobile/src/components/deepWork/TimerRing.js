import { isTimerPaused } from '@daystone/domain/deepWorkTimer';
import { clamp } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { useElapsedSeconds } from '../../hooks/useElapsedSeconds';
import { useForegroundCount } from '../../hooks/useForegroundCount';
import { useTheme } from '../../styles/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatCount } from '../../utils/formatNumbers';
import { Text } from '../common/Text';
import { formatCountdown } from './deepWorkText';

const MIN_SIZE = 208;
const MAX_SIZE = 292;
const STROKE_WIDTH = 14;

/** The height of the timer screen's other content. */
const RESERVED_HEIGHT = 470;

function Ring({ targetSeconds, remainingSeconds, isPlaying = false, status, caption, label }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const minSize = MIN_SIZE * clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const size = clamp(height - RESERVED_HEIGHT, minSize, MAX_SIZE);
  const digits = formatCountdown(remainingSeconds);
  const digitStyle = { fontSize: size / digits.length, lineHeight: size / 4 };

  return (
    <View accessible role="timer" aria-label={label} style={styles.ring}>
      <CountdownCircleTimer
        isPlaying={isPlaying}
        duration={targetSeconds}
        initialRemainingTime={Math.max(remainingSeconds, 0)}
        updateInterval={1}
        size={size}
        strokeWidth={STROKE_WIDTH}
        rotation="counterclockwise"
        colors={colors.accent}
        trailColor={remainingSeconds > 0 ? colors.track : colors.success}
      />
      <View style={styles.face}>
        <Text variant="overline" color="accentText" allowFontScaling={false} style={styles.status}>
          {status}
        </Text>
        <Text variant="bodyStrong" isTabular allowFontScaling={false} style={digitStyle}>
          {digits}
        </Text>
        <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

export function IdleRing({ targetMinutes }) {
  return (
    <Ring
      targetSeconds={targetMinutes * 60}
      remainingSeconds={targetMinutes * 60}
      caption="on one thing"
      label={`Target of ${formatCount(targetMinutes, 'minute')}`}
    />
  );
}

export function TimerRing({ timer }) {
  const foregroundCount = useForegroundCount();
  const targetSeconds = timer.targetMinutes * 60;
  const remainingSeconds = targetSeconds - useElapsedSeconds(timer);
  const status = isTimerPaused(timer) ? 'Paused' : '';
  const relation = remainingSeconds > 0 ? 'left of' : 'past your';
  const caption = `${relation} ${formatCount(timer.targetMinutes, 'minute')}`;
  const minutesText = formatCount(Math.abs(Math.ceil(remainingSeconds / 60)), 'minute');

  // The library counts animation frames, which stop in the background. A new key restarts it from
  // the timer's timestamps.
  return (
    <Ring
      key={foregroundCount}
      targetSeconds={targetSeconds}
      remainingSeconds={remainingSeconds}
      isPlaying={!isTimerPaused(timer)}
      status={status}
      caption={caption}
      label={[`${minutesText} ${caption}`, status].filter(Boolean).join(', ')}
    />
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  face: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  status: { height: 16 },
});
