import type { ReactElement } from "react";
import { getEquipment, getIngredient } from "@/catalog/lookup";
import { EQUIPMENT_PICTURES } from "@/catalog/pictures/equipment-pictures";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { DinnerIngredient } from "@/catalog/types";
import { scaleQuantity } from "@/domain/cooking/quantity";
import { getAvailability, type Availability } from "@/domain/stock/inventory";
import { capitalizeFirst, joinLabels } from "@/domain/text";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectSession } from "@/store/cooking/cooking-selectors";
import { toggleChecklistItem } from "@/store/cooking/cooking-slice";
import { selectInventory } from "@/store/stock/stock-selectors";
import { ChecklistRow } from "../ui/checklist-row";

const AVAILABILITY_NOTES: Partial<Record<Availability, string>> = {
  thawable: "thaw it first",
  overdue: "yours is past its cook-by day",
};

function useChecklistItem(itemId: string): { isChecked: boolean; onToggle: () => void } {
  const dispatch = useAppDispatch();
  const isChecked = useAppSelector(
    (state) => selectSession(state)?.checkedItemIds.includes(itemId) ?? false,
  );
  return { isChecked, onToggle: () => dispatch(toggleChecklistItem(itemId)) };
}

export function EquipmentRow({ equipmentId }: { equipmentId: string }): ReactElement {
  const { catalog } = useServices();
  const checklistItem = useChecklistItem(equipmentId);
  return (
    <ChecklistRow
      picture={EQUIPMENT_PICTURES[equipmentId]}
      title={getEquipment(catalog, equipmentId).name}
      {...checklistItem}
    />
  );
}

export function IngredientRow({
  entry,
  servings,
}: {
  entry: DinnerIngredient;
  servings: number;
}): ReactElement {
  const { catalog } = useServices();
  const ingredient = getIngredient(catalog, entry.ingredientId);
  const checklistItem = useChecklistItem(ingredient.id);
  const availability = useAppSelector((state) =>
    getAvailability(selectInventory(state), ingredient.id, true),
  );
  const { amount, phrase } = scaleQuantity(entry, ingredient, servings);
  const notes = joinLabels(
    entry.optional && "optional",
    entry.note,
    AVAILABILITY_NOTES[availability],
  );
  return (
    <ChecklistRow
      picture={INGREDIENT_PICTURES[ingredient.id]}
      title={ingredient.name}
      subtitle={capitalizeFirst(notes)}
      amount={amount}
      spokenTitle={phrase}
      {...checklistItem}
    />
  );
}
