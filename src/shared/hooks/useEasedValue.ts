import {useEffect, useRef, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {TRANSITION_DURATION_MS} from '../theme';
import {useReduceMotion} from './useReduceMotion';

/**
 * Eases to each new target, re-rendering the caller every frame. For SVG and layout values in leaf
 * components, which the native driver cannot animate.
 */
export function useEasedValue(target: number): number {
  const isMotionReduced = useReduceMotion();
  const [easedValue, setEasedValue] = useState(target);
  const latestValue = useRef(target);

  useEffect(() => {
    if (isMotionReduced || latestValue.current === target) {
      return;
    }
    const animatedValue = new Animated.Value(latestValue.current);
    animatedValue.addListener(({value}) => {
      latestValue.current = value;
      setEasedValue(value);
    });
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : easedValue;
}
