import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';

import {Avatar} from '@shared/components';
import {useIsSmallScreen, useReduceMotion} from '@shared/hooks';
import {createStyles, radii} from '@shared/theme';

const PULSE_DURATION_MS = 1600;
/** Each scale is relative to the avatar. */
const HALOS = [
  {scale: 1.75, opacity: 0.6},
  {scale: 1.36, opacity: 1},
] as const;

export function CallerAvatar({name, isPulsing}: {name: string | null; isPulsing?: boolean}) {
  const styles = useStyles();
  const size = useIsSmallScreen() ? 64 : 108;
  const isAnimated = !useReduceMotion() && isPulsing;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isAnimated) {
      const animation = Animated.loop(
        Animated.timing(progress, {toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true}),
      );
      animation.start();
      return () => animation.stop();
    }
  }, [isAnimated, progress]);

  return (
    <View aria-hidden style={[styles.container, {height: size * HALOS[0].scale}]}>
      {HALOS.map(halo => {
        const scale = progress.interpolate({
          inputRange: [0, 0.5, 1],
          outputRange: [halo.scale, halo.scale * 0.88, halo.scale],
        });
        const haloStyle = {width: size, height: size, opacity: halo.opacity, transform: [{scale}]};
        return <Animated.View key={halo.scale} style={[styles.halo, haloStyle]} />;
      })}
      <Avatar name={name} size={size} isFilled />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  container: {alignItems: 'center', justifyContent: 'center'},
  halo: {position: 'absolute', borderRadius: radii.full, backgroundColor: colors.surface},
}));
