import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../styles/layout';

/** Returns an integer that counts from its previous value to `target` whenever that changes. */
export function useCountUp(target) {
  const [value, setValue] = useState(target);
  const isMotionReduced = useReducedMotion();
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    const startValue = getValue();
    if (isMotionReduced || startValue === target) return undefined;

    const startTime = performance.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const progress = Math.min((performance.now() - startTime) / durationsMs.slow, 1);
      setValue(Math.round(startValue + (target - startValue) * progress));
      if (progress < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
