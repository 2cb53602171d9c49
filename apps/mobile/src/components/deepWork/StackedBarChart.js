import { sumBy } from 'es-toolkit';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const PLOT_HEIGHT = 128;
const EMPTY_BAR_HEIGHT = 4;
const MIN_SEGMENT_HEIGHT = 1;
const MAX_BAR_RADIUS = 9;
const MAX_SEGMENT_GAP = 2;

/** The share of each bar's column that the bar fills. */
const BAR_WIDTH_RATIO = 0.7;

function layOutBar(segments, { x, width, maxValue }) {
  const scale = PLOT_HEIGHT / maxValue;
  const gap = Math.min(width / 8, MAX_SEGMENT_GAP);
  const height = Math.max(sumBy(segments, ({ value }) => value) * scale, EMPTY_BAR_HEIGHT);
  const rx = Math.min(MAX_BAR_RADIUS, width / 2, height / 2);

  let y = PLOT_HEIGHT;
  const rectangles = segments.map(({ value, color }, index) => {
    y -= Math.max(value * scale, MIN_SEGMENT_HEIGHT);
    const visibleHeight = Math.max(value * scale - (index > 0 ? gap : 0), MIN_SEGMENT_HEIGHT);
    return { x, y, width, height: visibleHeight, fill: color };
  });
  return { outline: { x, y: PLOT_HEIGHT - height, width, height, rx }, rectangles };
}

/** Each of `bars` is a list of `{ value, color }` segments, bottom first. A line marks `maxValue`. */
export function StackedBarChart({ bars, maxValue }) {
  const { colors } = useTheme();
  const clipId = useId();
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / bars.length;
  const width = columnWidth * BAR_WIDTH_RATIO;
  const layouts = bars.map((segments, index) =>
    layOutBar(segments, { x: (index + 0.5) * columnWidth - width / 2, width, maxValue }),
  );
  const emptyLayouts = layouts.filter(({ rectangles }) => rectangles.length === 0);

  return (
    <View onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            {layouts.map(({ outline }, index) => (
              <Rect key={index} {...outline} />
            ))}
          </ClipPath>
        </Defs>
        <Line x2={plotWidth} y1={0.5} y2={0.5} stroke={colors.border} strokeDasharray="4 4" />
        {emptyLayouts.map(({ outline }, index) => (
          <Rect key={index} {...outline} fill={colors.track} />
        ))}
        <G clipPath={`url(#${clipId})`}>
          {layouts
            .flatMap(({ rectangles }) => rectangles)
            .map((rectangle, index) => (
              <Rect key={index} {...rectangle} />
            ))}
        </G>
      </Svg>
    </View>
  );
}
