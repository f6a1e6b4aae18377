import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ActivityIndicator, Platform, View } from "react-native";
import type { PlanId } from "@/domain/entitlement";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import type { RequestFailure } from "@/store/billing/billing-thunks";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Illustration } from "../ui/illustration";
import { Notice } from "../ui/notice";
import { ScreenBody, ScreenFooter } from "../ui/screen";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";
import { useTheme } from "../ui/theme-provider";
import { LegalLinks } from "./legal-links";
import { PlanList } from "./plan-list";
import { PremiumHeading, PremiumHero } from "./premium-hero";
import { describePlanTerms, describePurchaseAction, OUTCOME_NOTICES } from "./premium-text";
import { usePaywall } from "./use-paywall";

export function PaywallView(): ReactElement {
  const navigation = useNavigation();
  const { dinners } = useServices().catalog;
  const { isCompact, isLargeText } = useLayoutClass();
  const { plansResult, activeRequest, outcome, reloadPlans, purchase, restore } = usePaywall();
  const [selectedId, setSelectedId] = useState<PlanId>("yearly");

  const plans = plansResult && "value" in plansResult ? plansResult.value : [];
  const plansFailure = plansResult && "failure" in plansResult ? plansResult.failure : null;
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const isPending = outcome === "pending";
  const shownOutcome = outcome ?? plansFailure;
  useAnnouncement(shownOutcome && OUTCOME_NOTICES[shownOutcome].title);

  const terms = selectedPlan && (
    <Text variant="small" color="textSecondary" className="pb-2 text-center">
      {describePlanTerms(selectedPlan)}
    </Text>
  );
  const secondaryActions = (
    <View className="-mb-2 pt-1">
      <TextButton
        label={activeRequest === "restore" ? "Restoring…" : "Restore purchases"}
        disabled={activeRequest !== null}
        onPress={restore}
      />
      <LegalLinks />
    </View>
  );

  return (
    <>
      <ScreenBody hero={<PremiumHero />} className="pb-2">
        <PremiumHeading
          title={`${dinners.filter(({ premium }) => premium).length} more dinners`}
          subtitle={`Premium gives you all ${dinners.length}${Platform.OS === "ios" ? ", to share with family" : ""}.`}
        />
        {outcome && !isCompact && <Notice {...OUTCOME_NOTICES[outcome]} />}
        {plansResult === null && <LoadingCard />}
        {plansFailure && <FailureCard failure={plansFailure} />}
        {selectedPlan && (
          <PlanList plans={plans} selectedId={selectedPlan.id} onSelect={setSelectedId} />
        )}
        {isLargeText && terms}
        {isCompact && secondaryActions}
      </ScreenBody>
      <ScreenFooter>
        {/* A short screen can have scrolled past the heading, so the outcome stays by the button. */}
        {outcome && isCompact && (
          <View className="pb-3">
            <Notice {...OUTCOME_NOTICES[outcome]} {...(isLargeText && { message: undefined })} />
          </View>
        )}
        {!isLargeText && !isPending && terms}
        {isPending && <Button label="Done" onPress={() => navigation.goBack()} />}
        {selectedPlan && !isPending && (
          <Button
            label={
              activeRequest === "purchase"
                ? "Waiting for the store"
                : describePurchaseAction(selectedPlan)
            }
            isBusy={activeRequest === "purchase"}
            onPress={() => purchase(selectedPlan.id)}
          />
        )}
        {plansFailure === "unavailable" && (
          <Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />
        )}
        {plansFailure && plansFailure !== "unavailable" && (
          <Button label="Try again" onPress={reloadPlans} />
        )}
        {!isCompact && secondaryActions}
      </ScreenFooter>
    </>
  );
}

function LoadingCard(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card accessible aria-busy className="min-h-[224px] items-center justify-center gap-3">
      <ActivityIndicator size="large" color={colors.accent} />
      <Text color="textSecondary">Getting prices from the store</Text>
    </Card>
  );
}

function FailureCard({ failure }: { failure: RequestFailure }): ReactElement {
  const { title, message } = OUTCOME_NOTICES[failure];
  return (
    <Card className="items-center gap-1 py-5">
      <Illustration name="store-closed" size={96} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" className="text-center">
        {message}
      </Text>
    </Card>
  );
}
