import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme";
import { useTheme } from "./theme-provider";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, color = "accentText", size = 24 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <View className="size-11 items-center justify-center rounded-tile bg-surfaceMuted">
      <Icon name={name} />
    </View>
  );
}
