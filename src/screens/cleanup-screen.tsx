import { useEffect, type ReactElement } from "react";
import { getDinner, getEquipment } from "@/catalog/lookup";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { EQUIPMENT_PICTURES } from "@/catalog/pictures/equipment-pictures";
import { LeftoversCard } from "@/components/cooking/leftovers-card";
import { UsedItemRow } from "@/components/cooking/used-item-row";
import { UndoToast } from "@/components/kitchen/undo-toast";
import { Button } from "@/components/ui/button";
import { RowCard, Section } from "@/components/ui/card";
import { PictureTile } from "@/components/ui/picture";
import { Row } from "@/components/ui/row";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TitleHero } from "@/components/ui/title-hero";
import { useStateOrGoBack } from "@/hooks/use-state-or-go-back";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { selectDoneSession } from "@/store/cooking/cooking-selectors";
import { clearSession } from "@/store/cooking/cooking-slice";

export function CleanupScreen({ navigation }: RootScreenProps<"Cleanup">): ReactElement | null {
  const dispatch = useAppDispatch();
  const { catalog } = useServices();
  const session = useStateOrGoBack(selectDoneSession);

  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(clearSession())),
    [navigation, dispatch],
  );
  if (!session) return null;

  const dinner = getDinner(catalog, session.dinnerId);
  return (
    <Screen hasHero>
      <ScreenBody
        hero={
          <TitleHero
            title={"Dinner’s\ndone"}
            subtitle={"Eat first.\nThis can wait."}
            picture={DINNER_PICTURES[dinner.id]}
          />
        }
        overlay={<UndoToast />}
      >
        {session.usedStockItems.length > 0 && (
          <Section title="Remove used-up food">
            <Text variant="small" color="textSecondary" className="-mt-2">
              Tick what you’ve finished.
            </Text>
            <RowCard>
              {session.usedStockItems.map((item) => (
                <UsedItemRow key={item.id} item={item} />
              ))}
            </RowCard>
          </Section>
        )}
        <Section title="Washing up">
          <RowCard>
            {dinner.equipment.map(({ id }) => {
              const { name, washTip } = getEquipment(catalog, id);
              return (
                <Row
                  key={id}
                  leading={<PictureTile source={EQUIPMENT_PICTURES[id]} />}
                  title={name}
                  subtitle={washTip}
                />
              );
            })}
          </RowCard>
        </Section>
        <LeftoversCard dinnerAdvice={dinner.leftovers} />
      </ScreenBody>
      <ScreenFooter isRaised>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
