import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { useTheme } from "./theme-provider";
import { TONES, type Tone } from "./tones";

/** A view with the background colour of `tone`. */
export function Panel({ tone, ...props }: Omit<ViewProps, "style"> & { tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={{ backgroundColor: colors[TONES[tone].background] }} />;
}
