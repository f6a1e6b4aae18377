import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import type { ViewStyle } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Reanimated skips a timing animation when the system's Reduce Motion setting is on. */
export const MOTION_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface FadeInViewProps {
  initialScale?: number;
  style?: ViewStyle;
}

/** Fades and scales its children in when it mounts. Change its `key` to replay it. */
export function FadeInView({
  initialScale = 0.92,
  style,
  children,
}: PropsWithChildren<FadeInViewProps>): ReactElement {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, MOTION_TIMING));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
