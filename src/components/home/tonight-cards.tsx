import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { DINNER_PICTURES } from "@/catalog/pictures/dinner-pictures";
import { useAppSelector } from "@/hooks/use-store";
import { selectCookingSession, selectSessionDinner } from "@/store/cooking/cooking-selectors";
import { selectPickedDinner } from "@/store/picking/picking-selectors";
import { TimerPills } from "../cooking/timer-pills";
import { RowCard, Section } from "../ui/card";
import { Picture } from "../ui/picture";
import { MenuRow } from "../ui/row";

export function CookingCard(): ReactElement | null {
  const navigation = useNavigation();
  const stepIndex = useAppSelector((state) => selectCookingSession(state)?.stepIndex);
  const dinner = useAppSelector(selectSessionDinner);
  if (stepIndex === undefined || !dinner) return null;

  const openCooking = (): void => navigation.navigate("Cooking");
  return (
    <Section title="Cooking now">
      <RowCard>
        <MenuRow
          leading={<Picture source={DINNER_PICTURES[dinner.id]} size={60} />}
          title={dinner.title}
          subtitle={`Step ${stepIndex + 1} of ${dinner.steps.length}`}
          onPress={openCooking}
        />
      </RowCard>
      <TimerPills onOpenStep={openCooking} />
    </Section>
  );
}

export function PickedDinnerCard(): ReactElement | null {
  const navigation = useNavigation();
  const dinner = useAppSelector(selectPickedDinner);
  if (!dinner) return null;

  return (
    <Section title="Tonight’s pick">
      <RowCard>
        <MenuRow
          leading={<Picture source={DINNER_PICTURES[dinner.id]} size={60} />}
          title={dinner.title}
          subtitle={`${dinner.onFeetMin} min on your feet`}
          onPress={() => navigation.navigate("Pick")}
        />
      </RowCard>
    </Section>
  );
}
