import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Gradient } from './Gradient';

function Track({ fraction, isOnHero, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOnHero && styles.trackOnHero, style]}>
      <Gradient
        variant="accent"
        style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%` }]}
      />
    </View>
  );
}

export function ProgressBar({ label, fraction, isOnHero = false }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Track fraction={fraction} isOnHero={isOnHero} />
    </View>
  );
}

/** A bar of `stepCount` segments whose first `filledCount` are filled. */
export function StepProgress({ label, filledCount, stepCount, isOnHero = false }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? `Step ${filledCount} of ${stepCount}`}
      style={styles.steps}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Track
          key={index}
          fraction={index < filledCount ? 1 : 0}
          isOnHero={isOnHero}
          style={styles.step}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.track },
  trackOnHero: { backgroundColor: colors.heroOverlay },
  fill: { height: '100%', borderRadius: radii.pill },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
}));
