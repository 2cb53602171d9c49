import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../styles/theme';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A view filled with the 'accent' or 'hero' gradient. */
export function Gradient({ variant, ...viewProps }) {
  const { colors } = useTheme();
  const stops = variant === 'hero' ? colors.heroGradient : colors.accentGradient;
  return <LinearGradient colors={stops} start={START} end={END} {...viewProps} />;
}
