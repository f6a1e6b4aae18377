import type { PropsWithChildren, ReactElement } from "react";
import { twJoin } from "tailwind-merge";
import { useTheme } from "./theme-provider";
import { Touchable } from "./touchable";

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One card of a radio group. */
export function OptionCard({
  label,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<OptionCardProps>): ReactElement {
  const { shadows } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      isRepeatable
      onPress={onSelect}
      className={twJoin(
        "flex-row items-center gap-3 rounded-card border-2 bg-surface px-[14px] py-2.5",
        isSelected ? "border-accent" : "border-surface",
      )}
      style={shadows.card}
    >
      {children}
    </Touchable>
  );
}
