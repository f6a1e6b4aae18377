import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { PremiumCard } from "@/components/premium/premium-card";
import { AlertSettings } from "@/components/settings/alert-settings";
import {
  ApplianceSettings,
  AppearanceSettings,
  CookingSettings,
} from "@/components/settings/preference-sections";
import { DISCLAIMER, INFO_PAGES } from "@/components/settings/info-pages";
import { RowCard, Section } from "@/components/ui/card";
import { Deferred } from "@/components/ui/deferred";
import { MenuRow, Row } from "@/components/ui/row";
import { Screen, ScreenBody } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { INFO_TOPICS } from "@/navigation/routes";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const { isCompact } = useLayoutClass();

  return (
    <Screen>
      <ScreenBody className="gap-4">
        <Text role="heading" variant={isCompact ? "title" : "display"}>
          Settings
        </Text>
        <PremiumCard />
        <Deferred>
          <CookingSettings />
          <AlertSettings />
          <ApplianceSettings />
          <AppearanceSettings />
          <Section title="Good to know">
            <RowCard>
              <Row leading="information-outline" title="About the recipes" subtitle={DISCLAIMER} />
              {INFO_TOPICS.map((topic) => (
                <MenuRow
                  key={topic}
                  leading={INFO_PAGES[topic].icon}
                  title={INFO_PAGES[topic].title}
                  onPress={() => navigation.navigate("Info", { topic })}
                />
              ))}
            </RowCard>
          </Section>
          <Text variant="caption" color="textSecondary" className="text-center">
            {`Works offline. No account, ads or tracking. Version ${appVersion}`}
          </Text>
        </Deferred>
      </ScreenBody>
    </Screen>
  );
}
