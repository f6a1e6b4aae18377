import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { getIngredient } from "@/catalog/lookup";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { Dinner, DinnerIngredient, Step } from "@/catalog/types";
import { scaleQuantity } from "@/domain/cooking/quantity";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Panel } from "../ui/panel";
import { Picture } from "../ui/picture";
import { ScreenBody } from "../ui/screen";
import { Text } from "../ui/text";
import { TONES } from "../ui/tones";
import { AlertsRow } from "./alerts-row";
import { STEP_MODES } from "./step-modes";
import { StepTimerView } from "./step-timer-view";

interface StepPageProps {
  dinner: Dinner;
  step: Step;
  stepIndex: number;
  servings: number;
}

export function StepPage({ dinner, step, stepIndex, servings }: StepPageProps): ReactElement {
  const { isCompact, isLargeText } = useLayoutClass();
  const { label, icon, tone } = STEP_MODES[step.mode];
  const color = TONES[tone].foreground;
  const { timerSec } = step;
  const entries = dinner.ingredients.filter(({ ingredientId }) =>
    step.ingredientIds.includes(ingredientId),
  );

  // Large timer controls would push the instruction off the screen.
  const isTextFirst = isLargeText && timerSec !== null;
  const instruction = (
    <Text variant={isCompact ? "stepCompact" : "step"} className="py-1">
      {step.text}
    </Text>
  );

  return (
    <ScreenBody>
      {isTextFirst && instruction}
      <Panel
        tone={tone}
        className={twJoin(
          "gap-2 rounded-sheet px-4 py-3",
          !isCompact && (timerSec ? "max-h-[440px] grow" : "max-h-[320px] grow"),
        )}
      >
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <Icon name={icon} color={color} />
          <Text variant="heading" color={color}>
            {label}
          </Text>
          {timerSec === null && <Text color={color}>{`about ${step.durationMin} min`}</Text>}
        </View>
        {timerSec !== null && (
          <StepTimerView
            stepIndex={stepIndex}
            label={step.timerLabel ?? ""}
            timerSec={timerSec}
            color={color}
          />
        )}
        {timerSec !== null && !isCompact && <AlertsRow color={color} />}
        {timerSec === null && !isCompact && (
          <View className="min-h-20 grow">
            <View className="absolute inset-0">
              <Picture source={DINNER_PICTURES[dinner.id]} />
            </View>
          </View>
        )}
      </Panel>
      {!isTextFirst && instruction}
      {entries.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          {entries.map((entry) => (
            <IngredientCard key={entry.ingredientId} entry={entry} servings={servings} />
          ))}
        </View>
      )}
      {timerSec !== null && isCompact && <AlertsRow color={color} />}
    </ScreenBody>
  );
}

function IngredientCard({
  entry,
  servings,
}: {
  entry: DinnerIngredient;
  servings: number;
}): ReactElement {
  const { catalog } = useServices();
  const ingredient = getIngredient(catalog, entry.ingredientId);
  const { amount, noun, phrase } = scaleQuantity(entry, ingredient, servings);
  const caption = amount ? noun : (entry.note ?? "to taste");
  return (
    <Card
      accessible
      aria-label={joinLabels(phrase, entry.optional && "optional")}
      className="min-w-[45%] max-w-full grow flex-row items-center gap-2.5 px-3 py-2.5"
    >
      <Picture source={INGREDIENT_PICTURES[entry.ingredientId]} size={36} />
      <View className="shrink">
        <Text variant="heading">{amount || ingredient.name}</Text>
        <Text variant="small" color="textSecondary">
          {joinLabels(caption, entry.optional && "optional")}
        </Text>
      </View>
    </Card>
  );
}
