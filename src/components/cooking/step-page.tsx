import type { ReactElement } from "react";
import { View } from "react-native";
import type { Dinner, Step } from "@/catalog/types";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { ScreenBody } from "../ui/screen";
import { Text } from "../ui/text";
import { AlertsRow } from "./alerts-row";
import { StepIngredientCard } from "./step-ingredient-card";
import { StepPanel } from "./step-panel";

interface StepPageProps {
  dinner: Dinner;
  step: Step;
  stepIndex: number;
  servings: number;
}

export function StepPage({ dinner, step, stepIndex, servings }: StepPageProps): ReactElement {
  const { isCompact, isLargeText } = useLayoutClass();
  const hasTimer = step.timerSec !== null;
  const entries = dinner.ingredients.filter(({ ingredientId }) =>
    step.ingredientIds.includes(ingredientId),
  );
  const panel = <StepPanel dinner={dinner} step={step} stepIndex={stepIndex} />;
  // Large timer controls would push the instruction off the screen.
  const isTextFirst = isLargeText && hasTimer;

  return (
    <ScreenBody>
      {!isTextFirst && panel}
      <Text variant={isCompact ? "stepCompact" : "step"} className="py-1">
        {step.text}
      </Text>
      {isTextFirst && panel}
      {entries.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {entries.map((entry) => (
            <StepIngredientCard key={entry.ingredientId} entry={entry} servings={servings} />
          ))}
        </View>
      )}
      {hasTimer && isCompact && <AlertsRow color="secondary" />}
    </ScreenBody>
  );
}
