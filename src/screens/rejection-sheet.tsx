import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { getIngredient, getRequiredIngredients } from "@/catalog/lookup";
import { INGREDIENT_PICTURES } from "@/catalog/pictures/ingredient-pictures";
import { Button } from "@/components/ui/button";
import { RowList } from "@/components/ui/card";
import { PictureTile } from "@/components/ui/picture";
import { PillButton } from "@/components/ui/pill-button";
import { MenuRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { TextButton } from "@/components/ui/text-button";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { useAppSelector, useAppStore } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { selectPermittedDinners, selectPickedDinner } from "@/store/picking/picking-selectors";
import { excludePickedDinner, rejectPick } from "@/store/picking/picking-thunks";
import { selectIsKitchenEmpty } from "@/store/stock/stock-selectors";
import type { AppThunk } from "@/store/types";

export function RejectionSheet({ navigation }: RootScreenProps<"Rejection">): ReactElement | null {
  const store = useAppStore();
  const { catalog } = useServices();
  const { isNarrow, isLargeText } = useLayoutClass();
  // The dinner is read once, so that the sheet does not show the next pick while it closes.
  const [dinner] = useState(() => selectPickedDinner(store.getState()));
  const [isChoosingIngredient, setIsChoosingIngredient] = useState(false);
  const permittedDinners = useAppSelector(selectPermittedDinners);
  const isKitchenEmpty = useAppSelector(selectIsKitchenEmpty);
  if (!dinner) return null;

  const submitRejection = (rejection: AppThunk): void => {
    // The pick can change under an open sheet, for example at midnight.
    if (selectPickedDinner(store.getState()) === dinner) store.dispatch(rejection);
    navigation.goBack();
  };

  if (isChoosingIngredient) {
    return (
      <Sheet
        title="What are you out of?"
        subtitle="We’ll take it off your kitchen list and skip dinners that need it tonight."
        footer={
          <Button
            label="Back to the reasons"
            variant="secondary"
            onPress={() => setIsChoosingIngredient(false)}
          />
        }
      >
        <RowList>
          {getRequiredIngredients(catalog, dinner).map(({ ingredientId }) => (
            <MenuRow
              key={ingredientId}
              leading={<PictureTile source={INGREDIENT_PICTURES[ingredientId]} />}
              title={getIngredient(catalog, ingredientId).name}
              onPress={() => submitRejection(rejectPick("missing", ingredientId))}
            />
          ))}
        </RowList>
      </Sheet>
    );
  }

  const hasEasierDinner = permittedDinners.some(({ onFeetMin }) => onFeetMin < dinner.onFeetMin);
  const hasLessWashing = permittedDinners.some(({ washCount }) => washCount < dinner.washCount);
  return (
    <Sheet
      title="What’s putting you off?"
      subtitle="Tap one and we’ll pick again."
      footer={
        <Button label="Keep this dinner" variant="secondary" onPress={() => navigation.goBack()} />
      }
    >
      <RowList>
        <MenuRow
          leading="battery-low"
          title="Too much effort"
          subtitle={hasEasierDinner ? "Less time on your feet" : "This is already the least effort"}
          onPress={() => submitRejection(rejectPick("effort"))}
        />
        <MenuRow
          leading="faucet"
          title="Too much washing up"
          subtitle={
            hasLessWashing ? "Fewer things to wash" : "This is already the least washing up"
          }
          onPress={() => submitRejection(rejectPick("washing"))}
        />
        <View className={isLargeText ? "items-start" : "flex-row items-center"}>
          <View className={isLargeText ? "self-stretch" : "flex-1"}>
            <MenuRow
              leading="basket-off-outline"
              title="Missing something"
              subtitle={isKitchenEmpty ? "Try another dinner" : "Use only what I have"}
              trailing={null}
              onPress={() => submitRejection(rejectPick("missing"))}
            />
          </View>
          <PillButton
            label={isNarrow && !isLargeText ? "Which?" : "Which item?"}
            onPress={() => setIsChoosingIngredient(true)}
          />
        </View>
        <MenuRow
          leading="emoticon-neutral-outline"
          title="Just don’t fancy it"
          subtitle="Something different"
          onPress={() => submitRejection(rejectPick("dislike"))}
        />
      </RowList>
      <TextButton
        label="Never suggest this"
        onPress={() => submitRejection(excludePickedDinner())}
      />
    </Sheet>
  );
}
