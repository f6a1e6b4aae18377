import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { Icon } from "./icon";
import { FadeInView } from "./fade-in-view";

interface SelectionIndicatorProps {
  isChecked: boolean;
  shape: "checkbox" | "radio";
}

/** The visual part of a checkbox or radio button. The enclosing row is the control. */
export function SelectionIndicator({ isChecked, shape }: SelectionIndicatorProps): ReactElement {
  return (
    <View
      className={twJoin(
        "size-[26px] items-center justify-center border-2",
        shape === "radio" ? "rounded-full" : "rounded-checkbox",
        isChecked ? "border-accent bg-accent" : "border-outline",
      )}
    >
      {isChecked && (
        <FadeInView initialScale={0.4}>
          <Icon name="check-bold" color="onAccent" size={17} />
        </FadeInView>
      )}
    </View>
  );
}
