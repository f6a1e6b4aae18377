import type { ReactElement } from "react";
import { getIngredient } from "@/catalog/lookup";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { StockItem } from "@/domain/stock/stock-item";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { toggleUsedItem } from "@/store/cooking/cooking-thunks";
import { selectStockItem } from "@/store/stock/stock-selectors";
import { ChecklistRow } from "../ui/checklist-row";

export function UsedItemRow({ item }: { item: StockItem }): ReactElement {
  const dispatch = useAppDispatch();
  const ingredient = getIngredient(useServices().catalog, item.ingredientId);
  const isRemoved = useAppSelector((state) => selectStockItem(state, item) === null);
  return (
    <ChecklistRow
      picture={INGREDIENT_PICTURES[ingredient.id]}
      title={ingredient.name}
      subtitle={item.location === ingredient.location ? undefined : `From the ${item.location}`}
      isChecked={isRemoved}
      onToggle={() => dispatch(toggleUsedItem(item))}
    />
  );
}
