import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Ingredient } from "@/catalog/types";
import { getMoveDestination, planMove } from "@/domain/stock/move";
import type { StockItem } from "@/domain/stock/stock-item";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { selectStock } from "@/store/stock/stock-selectors";
import { moveStockItem } from "@/store/stock/stock-thunks";
import { Notice } from "../ui/notice";
import { MenuRow, Row } from "../ui/row";
import { LOCATION_ICONS } from "./location-tabs";

const REFUSAL_MESSAGES = {
  thawed: "It has already been thawed once",
  overdue: "It’s past its cook-by day",
};

export function MoveRow({
  item,
  ingredient,
}: {
  item: StockItem;
  ingredient: Ingredient;
}): ReactElement {
  const dispatch = useAppDispatch();
  const plan = planMove(useAppSelector(selectStock), item, ingredient, useAppSelector(selectToday));
  const [isConfirming, setIsConfirming] = useState(false);
  const moveItem = (): void => dispatch(moveStockItem(item));

  if (plan.type === "refused") {
    return (
      <Row
        leading="snowflake-off"
        title="Can’t be frozen"
        subtitle={REFUSAL_MESSAGES[plan.reason]}
      />
    );
  }
  if (isConfirming) {
    return (
      <View className="py-3">
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title="Throw out the old pack first"
          message="The one in your fridge is past its cook-by day."
          actions={[
            { label: "Cancel", onPress: () => setIsConfirming(false) },
            { label: "I’ve thrown it out", onPress: moveItem },
          ]}
        />
      </View>
    );
  }

  const destination = getMoveDestination(item, ingredient);
  const isFrozen = item.location === "freezer";
  const clockNote = isFrozen ? "Starts its cook-by clock" : "Stops its cook-by clock";
  return (
    <MenuRow
      leading={LOCATION_ICONS[destination]}
      title={isFrozen ? `Move to ${destination}` : "Freeze"}
      subtitle={ingredient.tracked ? clockNote : undefined}
      onPress={plan.type === "replacesOverdue" ? () => setIsConfirming(true) : moveItem}
    />
  );
}
