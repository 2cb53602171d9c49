import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const BRANCHES = [
  {
    x: -66,
    y: -34,
    circles: [
      { x: -128, y: -22 },
      { x: -104, y: -66 },
    ],
  },
  { x: 70, y: -38, circles: [{ x: 126, y: -62 }] },
  { x: -62, y: 42, circles: [{ x: -120, y: 60 }] },
  {
    x: 66,
    y: 34,
    circles: [
      { x: 130, y: 16 },
      { x: 108, y: 66 },
    ],
  },
];

/** A decorative miniature of a map. */
export function MapArtwork({ height }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} viewBox="-150 -84 300 168" aria-hidden>
      {BRANCHES.map(({ x, y, circles }, index) => (
        <G key={index} stroke={colors.avatars[index]} strokeWidth={2} fill="none">
          <Path d={`M0 0Q${x} 0 ${x} ${y}`} />
          {circles.map((circle) => (
            <G key={circle.x}>
              <Path
                d={`M${x} ${y}Q${circle.x} ${y} ${circle.x} ${circle.y}`}
                strokeWidth={1.25}
                strokeOpacity={0.65}
              />
              <Circle cx={circle.x} cy={circle.y} r={14} fill={colors.surface} />
            </G>
          ))}
          <Rect x={x - 25} y={y - 10} width={50} height={20} rx={10} fill={colors.avatars[index]} />
        </G>
      ))}
      <Circle r={24} fill={colors.heroGradient[1]} />
      <Circle r={8} fill={colors.accent} />
    </Svg>
  );
}
