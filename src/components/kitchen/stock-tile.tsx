import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import type { Ingredient, StorageLocation } from "@/catalog/types";
import { calculateCookBy, isOverdue } from "@/domain/stock/cook-by";
import { capitalizeFirst, joinLabels } from "@/domain/text";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { selectStockItem } from "@/store/stock/stock-selectors";
import { addStockItems, toggleStockItem } from "@/store/stock/stock-thunks";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { Picture } from "../ui/picture";
import { FadeInView } from "../ui/fade-in-view";
import { Text } from "../ui/text";
import { useTheme } from "../ui/theme-provider";
import { Touchable } from "../ui/touchable";
import { describeCookBy } from "./cook-by-text";

export interface StockTileProps {
  ingredient: Ingredient;
  location: StorageLocation;
  showsLocation?: boolean;
}

/** Selects its own stock item, so that a toggle re-renders this tile and no other. */
export function StockTile({ ingredient, location, showsLocation }: StockTileProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shadows, dimmedOpacity } = useTheme();
  const key = { ingredientId: ingredient.id, location };
  const item = useAppSelector((state) => selectStockItem(state, key));
  const today = useAppSelector(selectToday);

  const cookBy = item && calculateCookBy(item, ingredient);
  const cookByText = cookBy ? describeCookBy(cookBy, today) : null;
  const isItemOverdue = isOverdue(cookBy, today);
  const toggleItem = (): void => dispatch(toggleStockItem(key));
  const openDetail = (): void => {
    if (!item) dispatch(addStockItems([key], `${ingredient.name} added`));
    navigation.navigate("StockItem", key);
  };

  return (
    <View className="grow">
      <Touchable
        role="checkbox"
        aria-label={joinLabels(ingredient.name, showsLocation && location, cookByText?.spokenLabel)}
        aria-checked={item !== null}
        accessibilityActions={[
          { name: "longpress", label: item ? "Dates and details" : "Add and set dates" },
        ]}
        onAccessibilityAction={openDetail}
        isRepeatable
        onPress={toggleItem}
        onLongPress={openDetail}
        className={twJoin(
          "min-h-[132px] grow items-center rounded-card border pt-3",
          item ? "border-surface bg-surface" : "border-border",
        )}
        style={item ? shadows.card : undefined}
      >
        <Picture
          source={INGREDIENT_PICTURES[ingredient.id]}
          size={54}
          opacity={item ? 1 : dimmedOpacity}
        />
        <View className="grow justify-center px-0.5 pt-1">
          <Text
            variant="smallLabel"
            color={item ? "textPrimary" : "textSecondary"}
            className="text-center"
          >
            {ingredient.name}
          </Text>
          {showsLocation && (
            <Text variant="caption" color="textSecondary" className="text-center">
              {capitalizeFirst(location)}
            </Text>
          )}
        </View>
        <View
          className={twJoin(
            "-m-[1px] mt-0.5 min-h-[38px] items-center justify-center self-stretch rounded-b-card px-1 pb-1",
            isItemOverdue ? "bg-textSecondary" : "bg-transparent",
          )}
        >
          {cookByText && !isItemOverdue ? (
            <Chip label={cookByText.label} tone={cookByText.tone} />
          ) : (
            <StatusLabel isStocked={item !== null} overdueLabel={cookByText?.label} />
          )}
        </View>
        {item && <StockBadge isOverdue={isItemOverdue} />}
      </Touchable>
      {cookByText && (
        <Touchable
          aria-label={`Dates for ${ingredient.name}`}
          onPress={openDetail}
          className="absolute inset-x-0 bottom-0 h-12 rounded-b-card active:bg-scrim"
        />
      )}
    </View>
  );
}

function StatusLabel({
  isStocked,
  overdueLabel,
}: {
  isStocked: boolean;
  overdueLabel?: string;
}): ReactElement {
  if (overdueLabel) {
    return (
      <Text variant="caption" color="surface" className="pt-0.5 text-center">
        {overdueLabel}
      </Text>
    );
  }
  return (
    <Text variant="caption" color={isStocked ? "secondary" : "textSecondary"}>
      {isStocked ? "In stock" : "+ Add"}
    </Text>
  );
}

function StockBadge({ isOverdue }: { isOverdue: boolean }): ReactElement {
  return (
    <FadeInView initialScale={0.4} style={{ position: "absolute", top: 6, right: 6 }}>
      <Icon
        name={isOverdue ? "alert-circle" : "check-circle"}
        color={isOverdue ? "textSecondary" : "secondary"}
      />
    </FadeInView>
  );
}
