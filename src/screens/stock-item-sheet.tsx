import type { ReactElement } from "react";
import { View } from "react-native";
import { getIngredient } from "@/catalog/lookup";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import { CookByPanel } from "@/components/kitchen/cook-by-panel";
import { MoveRow } from "@/components/kitchen/move-row";
import { StockDateRow } from "@/components/kitchen/stock-date-row";
import { Button } from "@/components/ui/button";
import { RowList } from "@/components/ui/card";
import { Picture } from "@/components/ui/picture";
import { ButtonRow } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { calculateCookBy, isOverdue } from "@/domain/stock/cook-by";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { selectToday } from "@/store/selectors";
import { selectStockItem } from "@/store/stock/stock-selectors";
import { addStockItems, removeStockItem } from "@/store/stock/stock-thunks";

export function StockItemSheet({
  route,
  navigation,
}: RootScreenProps<"StockItem">): ReactElement | null {
  const dispatch = useAppDispatch();
  const { catalog } = useServices();
  const { isCompact } = useLayoutClass();
  const today = useAppSelector(selectToday);
  const item = useStateOrGoBack((state) => selectStockItem(state, route.params));
  if (!item) return null;

  const ingredient = getIngredient(catalog, item.ingredientId);
  const cookBy = calculateCookBy(item, ingredient);
  const hasCookBy = cookBy !== null;
  const isItemOverdue = isOverdue(cookBy, today);
  const replacePack = (): void => {
    dispatch(addStockItems([item], `New pack of ${ingredient.pluralName} added`));
    navigation.goBack();
  };
  return (
    <Sheet
      title={ingredient.name}
      subtitle={`In the ${item.location}`}
      leading={
        <View className="rounded-card bg-surfaceMuted p-2">
          <Picture source={INGREDIENT_PICTURES[ingredient.id]} size={isCompact ? 40 : 56} />
        </View>
      }
      footer={
        <ButtonRow>
          <Button
            label="Remove"
            variant="secondary"
            icon={isItemOverdue ? undefined : "trash-can-outline"}
            grow={1}
            onPress={() => dispatch(removeStockItem(item))}
          />
          {isItemOverdue ? (
            <Button label="I bought a new pack" grow={6} onPress={replacePack} />
          ) : (
            <Button label="Done" grow={6} onPress={() => navigation.goBack()} />
          )}
        </ButtonRow>
      }
    >
      <View className="pb-1 pt-2">
        <CookByPanel item={item} ingredient={ingredient} />
      </View>
      <RowList>
        <StockDateRow item={item} field="addedOn" hasShortcuts={!isItemOverdue} />
        {hasCookBy && <StockDateRow item={item} field="packDate" hasShortcuts />}
        {ingredient.isFreezable && <MoveRow item={item} ingredient={ingredient} />}
      </RowList>
      {hasCookBy && (
        <Text variant="small" color="textSecondary">
          Fridge times are general guidance.
        </Text>
      )}
    </Sheet>
  );
}
