import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useServices } from "@/hooks/use-services";
import { useAppSelector } from "@/hooks/use-store";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { Row } from "../ui/row";
import { ScreenBody, ScreenFooter } from "../ui/screen";
import { LegalLinks } from "./legal-links";
import { PremiumHeading, PremiumHero } from "./premium-hero";
import { PLAN_TEXTS } from "./premium-text";

export function SubscriberView({ isNewSubscriber }: { isNewSubscriber: boolean }): ReactElement {
  const navigation = useNavigation();
  const { dinners } = useServices().catalog;
  const plan = useAppSelector((state) => state.billing.entitlement.plan);
  const title = isNewSubscriber ? "Premium is yours" : "You have Premium";
  useAnnouncement(title);

  return (
    <>
      <ScreenBody hero={<PremiumHero />} className="pb-0">
        <PremiumHeading
          title={title}
          subtitle={`We now pick from all ${dinners.length} dinners.`}
        />
        <RowCard>
          {plan && (
            <Row
              leading="check-decagram-outline"
              title={`${PLAN_TEXTS[plan].name} plan`}
              subtitle={
                plan === "lifetime"
                  ? "Yours to keep. Nothing renews."
                  : "Renews until you cancel in your store account"
              }
            />
          )}
          <Row leading="wifi-off" title="Works offline" subtitle="No connection needed to cook" />
          {Platform.OS === "ios" && (
            <Row
              leading="account-group-outline"
              title="Family Sharing"
              subtitle="Your family can use it too"
            />
          )}
        </RowCard>
        <LegalLinks />
      </ScreenBody>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}
