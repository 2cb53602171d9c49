import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../styles/theme';

/** A decorative Ionicons glyph. `color` is a key of the palette. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
