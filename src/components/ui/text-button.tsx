import type { ReactElement } from "react";
import type { ColorName } from "@/theme";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface TextButtonProps extends Pick<TouchableProps, "onPress" | "aria-label" | "disabled"> {
  label: string;
  color?: ColorName;
  isSmall?: boolean;
}

export function TextButton({
  label,
  color = "accentText",
  isSmall = false,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable {...props} className="min-h-12 min-w-12 max-w-full items-center justify-center px-2">
      <Text variant={isSmall ? "smallLabel" : "label"} color={color} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
