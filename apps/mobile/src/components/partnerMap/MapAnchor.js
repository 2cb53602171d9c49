import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * A point at the shared value `offset` from the enclosing anchor. A branch is nested anchors, so
 * dragging it changes one transform however many items it has.
 */
export function MapAnchor({ offset, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  return <Animated.View style={[styles.anchor, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
});
