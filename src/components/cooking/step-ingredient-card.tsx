import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { getIngredient } from "@/catalog/lookup";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { DinnerIngredient } from "@/catalog/types";
import { scaleQuantity } from "@/domain/cooking/quantity";
import { joinLabels } from "@/domain/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { Card } from "../ui/card";
import { Picture } from "../ui/picture";
import { Text } from "../ui/text";

interface StepIngredientCardProps {
  entry: DinnerIngredient;
  servings: number;
}

export function StepIngredientCard({ entry, servings }: StepIngredientCardProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  const ingredient = getIngredient(useServices().catalog, entry.ingredientId);
  const { amount, noun, phrase } = scaleQuantity(entry, ingredient, servings);
  const caption = amount ? noun : (entry.note ?? "to taste");
  return (
    <Card
      accessible
      aria-label={joinLabels(phrase, entry.optional && "optional")}
      className={twJoin(
        "grow flex-row items-center gap-2.5 px-3 py-2.5",
        isLargeText ? "w-full" : "w-[45%]",
      )}
    >
      <Picture source={INGREDIENT_PICTURES[ingredient.id]} size={36} />
      <View className="shrink">
        <Text variant="heading">{amount || ingredient.name}</Text>
        <Text variant="small" color="textSecondary">
          {joinLabels(caption, entry.optional && "optional")}
        </Text>
      </View>
    </Card>
  );
}
