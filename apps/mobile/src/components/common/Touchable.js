import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../styles/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: it has a role, a required `label` and press feedback. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionEnabled = !useReducedMotion();

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        isMotionEnabled && {
          transform: [{ scale: isPressed ? 0.98 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: durationsMs.fast,
        },
        isPressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
});
