import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { palettes } from '../../styles/colors';

const ROW_OFFSETS = [92, 108, 124];

function DashboardDrawing({ colors }) {
  return (
    <>
      <Rect width={100} height={160} rx={14} fill={colors.backgroundGradient[0]} />
      <Rect x={9} y={13} width={44} height={6} rx={3} fill={colors.text} />
      <Rect x={9} y={27} width={82} height={46} rx={9} fill={colors.heroGradient[1]} />
      <Rect x={16} y={36} width={22} height={3} rx={1.5} fill={colors.accent} />
      <Rect x={16} y={44} width={54} height={5} rx={2.5} fill={colors.onHero} />
      <Rect x={16} y={61} width={68} height={4} rx={2} fill={colors.heroOverlay} />
      <Rect x={16} y={61} width={44} height={4} rx={2} fill={colors.accent} />
      <Rect x={9} y={79} width={82} height={58} rx={8} fill={colors.surface} />
      {ROW_OFFSETS.map((y) => (
        <G key={y}>
          <Circle cx={21} cy={y} r={4.5} fill={colors.success} />
          <Rect x={31} y={y - 2} width={48} height={4} rx={2} fill={colors.controlOutline} />
        </G>
      ))}
      <Rect x={35} y={149} width={30} height={3} rx={1.5} fill={colors.textMuted} />
    </>
  );
}

/** A miniature Dashboard in `appearance`. For 'system' it is split between both themes. */
export function AppearancePreview({ appearance }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 160" aria-hidden>
      <DashboardDrawing colors={appearance === 'dark' ? palettes.dark : palettes.light} />
      {appearance === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Path d="M72 0H100V160H28Z" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <DashboardDrawing colors={palettes.dark} />
          </G>
        </>
      )}
    </Svg>
  );
}
