import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { APPLIANCES, type Appliance } from "@/catalog/types";
import { APPEARANCES } from "@/domain/settings";
import { capitalizeFirst, formatCount } from "@/domain/text";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { toggleAppliance, updateSettings } from "@/store/settings/settings-slice";
import { ServingsControl } from "../cooking/servings-control";
import { RowCard, Section } from "../ui/card";
import type { IconName } from "../ui/icon";
import { MenuRow, Row, SwitchRow } from "../ui/row";
import { SegmentedControl } from "../ui/segmented-control";

const APPLIANCE_ICONS: Record<Appliance, IconName> = {
  oven: "stove",
  hob: "gas-burner",
  microwave: "microwave",
};
const APPEARANCE_ICONS = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
} as const;
const APPEARANCE_SEGMENTS = APPEARANCES.map((value) => ({
  value,
  label: capitalizeFirst(value),
  icon: APPEARANCE_ICONS[value],
}));

export function CookingSettings(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const defaultServings = useAppSelector((state) => state.settings.defaultServings);
  const excludedCount = useAppSelector((state) => state.settings.excludedDinnerIds.length);
  return (
    <Section title="Cooking">
      <RowCard>
        <View className="pb-4">
          <Row leading="account-multiple-outline" title="Default servings" />
          <ServingsControl
            isInsideCard
            selectedValue={defaultServings}
            onSelect={(servings) => dispatch(updateSettings({ defaultServings: servings }))}
          />
        </View>
        <MenuRow
          leading="eye-off-outline"
          title="Never suggested"
          subtitle={excludedCount === 0 ? "None" : formatCount(excludedCount, "dinner")}
          onPress={() => navigation.navigate("ExcludedDinners")}
        />
      </RowCard>
    </Section>
  );
}

export function ApplianceSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const disabledAppliances = useAppSelector((state) => state.settings.disabledAppliances);
  return (
    <Section title="What I can cook with">
      <RowCard>
        {APPLIANCES.map((appliance) => (
          <SwitchRow
            key={appliance}
            leading={APPLIANCE_ICONS[appliance]}
            title={capitalizeFirst(appliance)}
            isOn={!disabledAppliances.includes(appliance)}
            onChange={() => dispatch(toggleAppliance(appliance))}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function AppearanceSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector((state) => state.settings.appearance);
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        selectedValue={selectedAppearance}
        onSelect={(appearance) => dispatch(updateSettings({ appearance }))}
      />
    </Section>
  );
}
