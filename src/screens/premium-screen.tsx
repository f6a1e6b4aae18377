import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PaywallView } from "@/components/premium/paywall-view";
import { SubscriberView } from "@/components/premium/subscriber-view";
import { RoundButton } from "@/components/ui/round-button";
import { Screen } from "@/components/ui/screen";
import { useAppSelector } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { selectIsPremium } from "@/store/selectors";

export function PremiumScreen({ navigation }: RootScreenProps<"Premium">): ReactElement {
  const { top } = useSafeAreaInsets();
  const isPremium = useAppSelector(selectIsPremium);
  const [wasPremiumOnOpen] = useState(isPremium);
  return (
    <Screen hasHero>
      {isPremium ? <SubscriberView isNewSubscriber={!wasPremiumOnOpen} /> : <PaywallView />}
      <View className="absolute left-5" style={{ top: top + 8 }}>
        <RoundButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}
