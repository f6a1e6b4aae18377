import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { HomeHero } from "@/components/home/home-hero";
import { KitchenSummary } from "@/components/home/kitchen-summary";
import { RepeatCheckInCard } from "@/components/home/repeat-check-in-card";
import { CookingCard, PickedDinnerCard } from "@/components/home/tonight-cards";
import { UndoToast } from "@/components/kitchen/undo-toast";
import { Button } from "@/components/ui/button";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { TextButton } from "@/components/ui/text-button";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsCooking, selectSessionDinner } from "@/store/cooking/cooking-selectors";
import { selectPickedDinner } from "@/store/picking/picking-selectors";

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { isCompact } = useLayoutClass();
  const isCooking = useAppSelector(selectIsCooking);
  const dinner = useAppSelector(isCooking ? selectSessionDinner : selectPickedDinner);
  const startCheckIn = (): void => navigation.navigate("CheckIn");

  return (
    <Screen hasHero>
      <ScreenBody hero={<HomeHero dinner={dinner} />} overlay={<UndoToast />}>
        {!dinner && isCompact && <RepeatCheckInCard />}
        <CookingCard />
        <PickedDinnerCard />
        <KitchenSummary showsInvitation={!dinner} />
      </ScreenBody>
      {dinner ? (
        <View className="px-5 py-1">
          <Button
            label={isCooking ? "Carry on cooking" : "See tonight’s dinner"}
            icon="arrow-right"
            onPress={() => navigation.navigate(isCooking ? "Cooking" : "Pick")}
          />
          <TextButton label="Start check-in" onPress={startCheckIn} />
        </View>
      ) : (
        <View className="gap-3 px-5 pb-4 pt-1">
          {!isCompact && <RepeatCheckInCard />}
          <Button label="Start check-in" icon="arrow-right" onPress={startCheckIn} />
        </View>
      )}
    </Screen>
  );
}
