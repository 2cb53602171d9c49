import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs, radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';

const LABELS_BY_PHASE = {
  thinking: 'Thinking back',
  searching: 'Searching the web',
  reconnecting: 'Reconnecting',
};

const PULSE_STYLES = [0, 1, 2].map((index) => ({
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: durationsMs.slow,
  animationDelay: index * durationsMs.fast,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
}));

/** Tells what a reply is waiting for. Renders nothing while its text is arriving. */
export function ReplyActivity({ phase }) {
  const styles = useStyles();
  const isMotionEnabled = !useReducedMotion();
  const label = LABELS_BY_PHASE[phase];
  if (!label) return null;

  return (
    <Row accessible role="progressbar" aria-label={label} aria-live="polite">
      <Row gap="xs">
        {PULSE_STYLES.map((pulseStyle, index) => (
          <Animated.View key={index} style={[styles.dot, isMotionEnabled && pulseStyle]} />
        ))}
      </Row>
      <Text variant="small" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accentStrong },
  label: { flexShrink: 1 },
}));
