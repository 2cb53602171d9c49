import { isCategory, listVisibleChildren } from '@daystone/domain/partnerMap';
import { getParentOffset } from '@daystone/domain/partnerMapLayout';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';
import { MapAnchor } from './MapAnchor';

const ARC_LENGTH = 120;
const CATEGORY_ARC = { rise: 24, strokeWidth: 2.5, strokeOpacity: 1 };
const CIRCLE_ARC = { rise: 12, strokeWidth: 1.5, strokeOpacity: 0.65 };

/**
 * Android rasterises each SVG into a bitmap of its own size, so one that spans the map would exhaust
 * memory. Each connector is a small arc, rotated and stretched to reach `offset`.
 */
function Connector({ offset, arc: { rise, ...strokeProps }, color, isMirrored }) {
  const baseline = rise + strokeProps.strokeWidth;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = offset.get();
    return {
      transform: [
        { rotate: `${Math.atan2(y, x)}rad` },
        { scaleX: Math.max(Math.hypot(x, y), 1) / ARC_LENGTH },
        { scaleY: isMirrored ? -1 : 1 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.absolute, animatedStyle]}>
      <Svg
        width={ARC_LENGTH}
        height={baseline + strokeProps.strokeWidth}
        style={[styles.absolute, { top: -baseline }]}
      >
        <Path
          d={`M0 ${baseline}q${ARC_LENGTH / 2} ${-2 * rise} ${ARC_LENGTH} 0`}
          fill="none"
          stroke={color}
          {...strokeProps}
        />
      </Svg>
    </Animated.View>
  );
}

/** Draws the connector to each of `nodes` from its parent, and those of their visible descendants. */
export function MapConnectors({ nodes, getOffset }) {
  const { colors } = useTheme();

  return nodes.map((node) => {
    const offset = getOffset(node);
    const children = listVisibleChildren(node);
    const { x, y } = getParentOffset(node);
    return (
      <Fragment key={node.id}>
        <Connector
          offset={offset}
          arc={isCategory(node) ? CATEGORY_ARC : CIRCLE_ARC}
          color={colors.avatars[node.colorIndex]}
          isMirrored={x * y < 0}
        />
        {children.length > 0 && (
          <MapAnchor offset={offset}>
            <MapConnectors nodes={children} getOffset={getOffset} />
          </MapAnchor>
        )}
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
});
