import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import { isDueSoon, isOverdue } from "@/domain/stock/cook-by";
import type { DatedStockItem } from "@/domain/stock/inventory";
import { getStockKey } from "@/domain/stock/stock-item";
import { useAppSelector } from "@/hooks/use-store";
import { selectToday } from "@/store/selectors";
import { selectDatedItems, selectIsKitchenEmpty } from "@/store/stock/stock-selectors";
import { describeCookBy, OVERDUE_ADVICE } from "../kitchen/cook-by-text";
import { RowCard, Section } from "../ui/card";
import { Chip } from "../ui/chip";
import { Illustration } from "../ui/illustration";
import { Picture, PictureTile } from "../ui/picture";
import { MenuRow } from "../ui/row";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";
import { useTheme } from "../ui/theme-provider";
import { Touchable } from "../ui/touchable";

const MAX_DUE_ITEM_COUNT = 3;

/** Lists the food that needs attention. Without any, `showsInvitation` links to the Kitchen. */
export function KitchenSummary({ showsInvitation }: { showsInvitation: boolean }): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const datedItems = useAppSelector(selectDatedItems);
  const dueItems = datedItems.filter(({ cookBy }) => isDueSoon(cookBy, today));
  const overdueItems = datedItems.filter(({ cookBy }) => isOverdue(cookBy, today));
  const hiddenCount = dueItems.length - MAX_DUE_ITEM_COUNT;
  const openKitchen = (): void => navigation.navigate("Tabs", { screen: "Kitchen" });

  if (showsInvitation && dueItems.length + overdueItems.length === 0)
    return <KitchenCard onPress={openKitchen} />;
  return (
    <>
      {overdueItems.length > 0 && (
        <Section title="Check before use">
          <RowCard>
            {overdueItems.map(({ item, ingredient }) => (
              <MenuRow
                key={item.id}
                leading={<PictureTile source={INGREDIENT_PICTURES[ingredient.id]} />}
                title={`${ingredient.name}: past its day`}
                subtitle={OVERDUE_ADVICE}
                onPress={() => navigation.navigate("StockItem", getStockKey(item))}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {dueItems.length > 0 && (
        <Section
          title="Use soon"
          action={
            hiddenCount > 0 && <TextButton label={`${hiddenCount} more`} onPress={openKitchen} />
          }
        >
          <View className="flex-row flex-wrap gap-2.5">
            {dueItems.slice(0, MAX_DUE_ITEM_COUNT).map((datedItem) => (
              <DueItemCard key={datedItem.item.id} datedItem={datedItem} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

function DueItemCard({ datedItem }: { datedItem: DatedStockItem }): ReactElement {
  const navigation = useNavigation();
  const { shadows } = useTheme();
  const { item, ingredient, cookBy } = datedItem;
  const { label, spokenLabel, tone } = describeCookBy(cookBy, useAppSelector(selectToday));
  return (
    <Touchable
      aria-label={`${ingredient.name}, ${spokenLabel}`}
      onPress={() => navigation.navigate("StockItem", getStockKey(item))}
      className="min-w-[30%] grow items-center gap-1.5 rounded-card bg-surface px-0.5 py-3"
      style={shadows.card}
    >
      <Picture source={INGREDIENT_PICTURES[ingredient.id]} size={54} />
      <Text variant="smallLabel">{ingredient.name}</Text>
      <Chip label={label} tone={tone} />
    </Touchable>
  );
}

function KitchenCard({ onPress }: { onPress: () => void }): ReactElement {
  const isKitchenEmpty = useAppSelector(selectIsKitchenEmpty);
  return (
    <View className="pt-2">
      <RowCard>
        <MenuRow
          leading={<Illustration name={isKitchenEmpty ? "empty-fridge" : "shops-few"} size={64} />}
          title={isKitchenEmpty ? "What’s in your kitchen?" : "Nothing to use up tonight"}
          subtitle={
            isKitchenEmpty
              ? "Tap what you have for better picks, or just check in."
              : "Been shopping? Update your kitchen."
          }
          onPress={onPress}
        />
      </RowCard>
    </View>
  );
}
