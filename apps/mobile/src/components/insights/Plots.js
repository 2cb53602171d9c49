// A plot draws `fractions` (0 to 1, or null for no value) from left to right, in equal columns.

import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export const PLOT_HEIGHT = 132;

const PLOT_INSET = 8;
const BASELINE_Y = PLOT_HEIGHT - PLOT_INSET;
const GRID_FRACTIONS = [0, 0.5, 1];
const MAX_MARKED_POINTS = 14;
const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;

function getY(fraction) {
  return BASELINE_Y - fraction * (BASELINE_Y - PLOT_INSET);
}

function listCoordinates(fractions, width) {
  const columnWidth = width / fractions.length;
  return fractions.flatMap((fraction, index) =>
    fraction === null ? [] : [{ x: (index + 0.5) * columnWidth, y: getY(fraction) }],
  );
}

/** Calls `renderShapes(width)` once the available width is known. */
function PlotCanvas({ gridColor, renderShapes }) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.canvas} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          {GRID_FRACTIONS.map(getY).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={gridColor} />
          ))}
          {renderShapes(width - PLOT_INSET / 2)}
        </Svg>
      )}
    </View>
  );
}

/** `fractions` must hold at least one value. */
export function LinePlot({ fractions, color, gridColor }) {
  const gradientId = useId();

  function renderShapes(width) {
    const coordinates = listCoordinates(fractions, width);
    const last = coordinates.at(-1);
    const linePath = `M${coordinates.map(({ x, y }) => `${x},${y}`).join('L')}`;
    const markers = coordinates.length <= MAX_MARKED_POINTS ? coordinates : [last];
    return (
      <>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.35} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${BASELINE_Y}H${coordinates[0].x}Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
        <Circle cx={last.x} cy={last.y} r={7.5} fill={color} fillOpacity={0.25} />
        {markers.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3.5} fill={color} />
        ))}
      </>
    );
  }

  return <PlotCanvas gridColor={gridColor} renderShapes={renderShapes} />;
}

export function BarPlot({ fractions, color, gridColor }) {
  function renderShapes(width) {
    const barWidth = (width / fractions.length) * BAR_WIDTH_RATIO;
    return listCoordinates(fractions, width).map(({ x, y }) => {
      const height = Math.max(BASELINE_Y - y, MIN_BAR_HEIGHT);
      return (
        <Rect
          key={x}
          x={x - barWidth / 2}
          y={BASELINE_Y - height}
          width={barWidth}
          height={height}
          rx={Math.min(MAX_BAR_RADIUS, barWidth / 2, height / 2)}
          fill={color}
        />
      );
    });
  }

  return <PlotCanvas gridColor={gridColor} renderShapes={renderShapes} />;
}

const styles = StyleSheet.create({
  canvas: { height: PLOT_HEIGHT },
});
