import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

const SPREAD = 8;

/** Surrounds the item that is pressed or dragged. `drag` is the shared value of useMapGesture. */
export function TouchHighlight({ drag }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    if (!drag.get()) return { opacity: 0 };
    const { x, y, width, height, delta } = drag.get();
    return {
      opacity: 0.45,
      width: width + 2 * SPREAD,
      height: height + 2 * SPREAD,
      transform: [
        { translateX: x + delta.x - width / 2 - SPREAD },
        { translateY: y + delta.y - height / 2 - SPREAD },
      ],
    };
  });
  return <Animated.View style={[styles.highlight, animatedStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
