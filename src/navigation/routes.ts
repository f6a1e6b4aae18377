import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { StockKey } from "@/domain/stock/stock-item";

export const INFO_TOPICS = ["fridgeTimes", "privacy", "terms", "credits"] as const;
export type InfoTopic = (typeof INFO_TOPICS)[number];

export type TabRoutes = {
  Home: undefined;
  Kitchen: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckIn: undefined;
  Pick: undefined;
  PrepChecklist: undefined;
  Cooking: undefined;
  Cleanup: undefined;
  Premium: undefined;
  ExcludedDinners: undefined;
  Info: { topic: InfoTopic };
  Rejection: undefined;
  StockItem: StockKey;
  ReplaceSession: undefined;
  SessionChecklist: undefined;
  LeaveCooking: undefined;
  FinishCooking: undefined;
  ExactAlarms: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
