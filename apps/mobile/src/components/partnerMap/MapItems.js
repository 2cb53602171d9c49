import { isCategory, listVisibleChildren } from '@daystone/domain/partnerMap';
import { getNodeFrame, getNodeLabel, getParentOffset } from '@daystone/domain/partnerMapLayout';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { MapAnchor } from './MapAnchor';
import { describeNode } from './mapText';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const CATEGORY_TEXT_PROPS = { variant: 'smallStrong', color: 'white', numberOfLines: 2 };
const CIRCLE_TEXT_PROPS = { variant: 'caption', numberOfLines: 4 };

/** Text on the canvas grows with its zoom. The outline follows the phone's text size instead. */
function MapItem({ node, onSelect }) {
  const { colors } = useTheme();
  const { width, height } = getNodeFrame(node);
  const color = colors.avatars[node.colorIndex];
  const shapeStyle = isCategory(node)
    ? [styles.category, { backgroundColor: color }]
    : [styles.circle, { backgroundColor: colors.surface, borderColor: color }];

  return (
    <View
      accessible
      role="button"
      aria-label={describeNode(node)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onSelect(node.id)}
      style={[styles.item, shapeStyle, { width, height, left: -width / 2, top: -height / 2 }]}
    >
      <Text
        {...(isCategory(node) ? CATEGORY_TEXT_PROPS : CIRCLE_TEXT_PROPS)}
        align="center"
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {getNodeLabel(node)}
      </Text>
    </View>
  );
}

function MapBranch({ node, getOffset, onSelect }) {
  const offset = getOffset(node);
  const { x, y } = getParentOffset(node);

  // A drag has already set this value. Any other change of position arrives here.
  useLayoutEffect(() => offset.set({ x, y }), [offset, x, y]);

  return (
    <MapAnchor offset={offset}>
      <MapItem node={node} onSelect={onSelect} />
      <MapItems nodes={listVisibleChildren(node)} getOffset={getOffset} onSelect={onSelect} />
    </MapAnchor>
  );
}

/** Draws `nodes` and their visible descendants. */
export function MapItems({ nodes, ...branchProps }) {
  return nodes.map((node) => <MapBranch key={node.id} node={node} {...branchProps} />);
}

const styles = StyleSheet.create({
  item: { position: 'absolute', borderRadius: radii.pill, justifyContent: 'center' },
  category: { paddingHorizontal: spacing.sm },
  circle: { borderWidth: 2, paddingHorizontal: spacing.xs },
});
