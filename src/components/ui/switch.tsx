import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { ColorName } from "@/theme";
import { MOTION_TIMING } from "./fade-in-view";
import { useTheme } from "./theme-provider";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The visual part of a switch. The enclosing row is the control. */
export function Switch({
  isOn,
  color = "accent",
}: {
  isOn: boolean;
  color?: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  const thumbColor = isOn && color === "accent" ? colors.onAccent : colors.surface;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, MOTION_TIMING) }],
  }));
  return (
    <View
      className="h-8 w-13 rounded-full p-1"
      style={{ backgroundColor: isOn ? colors[color] : colors.outline }}
    >
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: THUMB_SIZE,
            backgroundColor: thumbColor,
          },
          thumbStyle,
        ]}
      />
    </View>
  );
}
