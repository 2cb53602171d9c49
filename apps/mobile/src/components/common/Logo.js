import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

/** The stacked stones. `color` is the palette key of the stones. */
export function Logo({ size, color = 'text' }) {
  const { colors } = useTheme();
  const fill = colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Circle cx={61} cy={25} r={15} fill={colors.accent} />
      <Rect x={38} y={45} width={45} height={18} rx={9} fill={fill} transform="rotate(-5 60 54)" />
      <Rect
        x={27}
        y={67}
        width={66}
        height={20}
        rx={10}
        fill={fill}
        opacity={0.8}
        transform="rotate(3 60 77)"
      />
      <Rect x={14} y={91} width={92} height={22} rx={11} fill={fill} opacity={0.6} />
    </Svg>
  );
}
