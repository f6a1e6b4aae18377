import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { twJoin } from "tailwind-merge";
import type { ColorName } from "@/theme";
import { useTheme } from "./theme-provider";

const VARIANT_CLASSES = {
  display: "font-heavy text-display",
  title: "font-heavy text-title",
  step: "font-medium text-step",
  stepCompact: "font-medium text-stepCompact",
  heading: "font-heavy text-heading",
  body: "font-regular text-body",
  label: "font-medium text-body",
  strong: "font-heavy text-body",
  small: "font-regular text-small",
  smallLabel: "font-medium text-small",
  caption: "font-medium text-caption",
  chip: "font-heavy text-caption",
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Sizes that are already large scale less, as system headings do, so that words stay whole. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  step: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "textPrimary",
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      className={twJoin(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, style]}
    />
  );
}
