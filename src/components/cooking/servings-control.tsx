import type { ReactElement } from "react";
import { SERVINGS_VALUES, type Servings } from "@/domain/cooking/session";
import { SegmentedControl } from "../ui/segmented-control";

const SEGMENTS = SERVINGS_VALUES.map((value) => ({
  value,
  label: value === 1 ? "1 person" : `${value} people`,
}));

interface ServingsControlProps {
  selectedValue: Servings;
  onSelect: (servings: Servings) => void;
  isInsideCard?: boolean;
}

export function ServingsControl(props: ServingsControlProps): ReactElement {
  return <SegmentedControl label="Servings" segments={SEGMENTS} {...props} />;
}
