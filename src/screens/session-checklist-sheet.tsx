import type { ReactElement } from "react";
import { getDinner, listChecklistIngredients } from "@/catalog/lookup";
import { EquipmentRow, IngredientRow } from "@/components/cooking/prep-rows";
import { ServingsControl } from "@/components/cooking/servings-control";
import { Button } from "@/components/ui/button";
import { RowList } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { selectCookingSession } from "@/store/cooking/cooking-selectors";
import { setServings } from "@/store/cooking/cooking-slice";

export function SessionChecklistSheet({
  navigation,
}: RootScreenProps<"SessionChecklist">): ReactElement | null {
  const dispatch = useAppDispatch();
  const { catalog } = useServices();
  const session = useStateOrGoBack(selectCookingSession);
  if (!session) return null;

  const dinner = getDinner(catalog, session.dinnerId);
  return (
    <Sheet
      title="Get these out"
      subtitle={dinner.title}
      footer={<Button label="Back to cooking" onPress={() => navigation.goBack()} />}
    >
      <ServingsControl
        isInsideCard
        selectedValue={session.servings}
        onSelect={(value) => dispatch(setServings(value))}
      />
      <RowList>
        {dinner.equipment.map(({ id }) => (
          <EquipmentRow key={id} equipmentId={id} />
        ))}
        {listChecklistIngredients(dinner).map((entry) => (
          <IngredientRow key={entry.ingredientId} entry={entry} servings={session.servings} />
        ))}
      </RowList>
    </Sheet>
  );
}
