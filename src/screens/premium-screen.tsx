import { useState, type ReactElement } from "react";
import { PaywallView } from "@/components/premium/paywall-view";
import { SubscriberView } from "@/components/premium/subscriber-view";
import { Screen } from "@/components/ui/screen";
import { useAppSelector } from "@/hooks/use-store";
import { selectIsPremium } from "@/store/selectors";

export function PremiumScreen(): ReactElement {
  const isPremium = useAppSelector(selectIsPremium);
  const [wasPremiumOnOpen] = useState(isPremium);
  return (
    <Screen hasHero>
      {isPremium ? <SubscriberView isNewSubscriber={!wasPremiumOnOpen} /> : <PaywallView />}
    </Screen>
  );
}
