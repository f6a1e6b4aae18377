import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Linking, Platform, View } from "react-native";
import { TextButton } from "../ui/text-button";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  const linkStyle = { isSmall: true, color: "textSecondary" } as const;
  return (
    <View className="flex-row flex-wrap justify-center">
      <TextButton
        {...linkStyle}
        label="Terms"
        onPress={() => navigation.navigate("Info", { topic: "terms" })}
      />
      <TextButton
        {...linkStyle}
        label="Privacy"
        onPress={() => navigation.navigate("Info", { topic: "privacy" })}
      />
      <TextButton
        {...linkStyle}
        label="Manage subscription"
        onPress={() => void Linking.openURL(SUBSCRIPTIONS_URL)}
      />
    </View>
  );
}
