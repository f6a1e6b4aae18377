import type { ReactElement } from "react";
import { getDinner, listChecklistIngredients } from "@/catalog/lookup";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { EquipmentRow, IngredientRow } from "@/components/cooking/prep-rows";
import { ServingsControl } from "@/components/cooking/servings-control";
import { Button } from "@/components/ui/button";
import { RowCard } from "@/components/ui/card";
import { Deferred } from "@/components/ui/deferred";
import { PageHeader } from "@/components/ui/headers";
import { Notice } from "@/components/ui/notice";
import { Picture } from "@/components/ui/picture";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { resetStack } from "@/navigation/reset-stack";
import type { RootScreenProps } from "@/navigation/routes";
import { selectReadySession } from "@/store/cooking/cooking-selectors";
import { setServings } from "@/store/cooking/cooking-slice";
import { startCooking } from "@/store/cooking/cooking-thunks";
import { selectLastCheckIn } from "@/store/picking/picking-selectors";

export function PrepChecklistScreen({
  navigation,
}: RootScreenProps<"PrepChecklist">): ReactElement | null {
  const dispatch = useAppDispatch();
  const { catalog } = useServices();
  const { isNarrow } = useLayoutClass();
  const session = useStateOrGoBack(selectReadySession);
  const isEnergyEmpty = useAppSelector((state) => selectLastCheckIn(state)?.energy === "empty");
  if (!session) return null;

  const { dinnerId, servings } = session;
  const dinner = getDinner(catalog, dinnerId);
  const shortcuts = (
    <Notice tone="secondary" icon="lightning-bolt" title="Shortcuts">
      {dinner.shortcuts.map((shortcut) => (
        <Text key={shortcut} variant="small" className="pb-0.5">
          {shortcut}
        </Text>
      ))}
    </Notice>
  );

  return (
    <Screen>
      <PageHeader
        title="Get these out"
        subtitle={dinner.title}
        trailing={!isNarrow && <Picture source={DINNER_PICTURES[dinnerId]} size={68} />}
      />
      <ScreenBody className="pt-2">
        <ServingsControl
          selectedValue={servings}
          onSelect={(value) => dispatch(setServings(value))}
        />
        {isEnergyEmpty && shortcuts}
        <RowCard>
          {dinner.equipment.map(({ id }) => (
            <EquipmentRow key={id} equipmentId={id} />
          ))}
        </RowCard>
        <Deferred>
          <RowCard>
            {listChecklistIngredients(dinner).map((entry) => (
              <IngredientRow key={entry.ingredientId} entry={entry} servings={servings} />
            ))}
          </RowCard>
          {!isEnergyEmpty && shortcuts}
        </Deferred>
      </ScreenBody>
      <ScreenFooter isRaised>
        <Button
          label="Start cooking"
          icon="arrow-right"
          onPress={() => {
            dispatch(startCooking());
            navigation.dispatch(resetStack("Cooking"));
          }}
        />
      </ScreenFooter>
    </Screen>
  );
}
