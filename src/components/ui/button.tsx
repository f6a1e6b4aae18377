import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { twJoin } from "tailwind-merge";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { useTheme } from "./theme-provider";
import { Touchable } from "./touchable";

const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 90 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "primary" | "secondary";
  /** Follows the label on a primary button and precedes it on a secondary one. */
  icon?: IconName;
  isBusy?: boolean;
  /** The button's share of the free width in a row. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  grow,
}: ButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { isNarrow, isCompact, isLargeText } = useLayoutClass();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isPrimary = variant === "primary";
  const color = isPrimary ? "onAccent" : "accentText";

  return (
    <Animated.View style={[{ flexGrow: grow, maxWidth: "100%" }, animatedStyle]}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
        onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
        className={twJoin(
          "items-center justify-center gap-2 rounded-button py-2",
          isCompact ? "min-h-13" : "min-h-15",
          isNarrow ? "px-3" : "px-4",
          isPrimary ? "flex-row bg-accent" : "flex-row-reverse bg-accentSoft",
        )}
        style={isPrimary ? shadows.button : undefined}
      >
        <Text
          variant="heading"
          color={color}
          maxFontSizeMultiplier={1.5}
          className="shrink text-center"
        >
          {label}
        </Text>
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLargeText && <Icon name={icon} color={color} size={22} />}
      </Touchable>
    </Animated.View>
  );
}
