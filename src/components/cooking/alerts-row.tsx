import type { ReactElement } from "react";
import { View } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectPermissionStatus } from "@/store/notifications/notification-selectors";
import { setNotificationSetting } from "@/store/notifications/notification-thunks";
import type { ColorName } from "@/theme";
import { Icon } from "../ui/icon";
import { Switch } from "../ui/switch";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

/** The alerts switch. A refused permission replaces it with a banner, since it would do nothing. */
export function AlertsRow({ color }: { color: ColorName }): ReactElement {
  const dispatch = useAppDispatch();
  const alertsOn = useAppSelector((state) => state.settings.alertsOn);
  const isDenied = useAppSelector((state) => selectPermissionStatus(state) === "denied");
  if (isDenied) return <PermissionDeniedBanner />;

  return (
    <Touchable
      role="switch"
      aria-label="Alert me when it’s done"
      aria-checked={alertsOn}
      isRepeatable
      onPress={() => dispatch(setNotificationSetting("alertsOn", !alertsOn))}
      className="min-h-12 flex-row items-center gap-3 px-1"
    >
      <Icon name={alertsOn ? "bell-ring-outline" : "bell-off-outline"} color={color} />
      <Text variant="label" className="flex-1">
        Alert me when it’s done
      </Text>
      <Switch isOn={alertsOn} color={color} />
    </Touchable>
  );
}

function PermissionDeniedBanner(): ReactElement {
  const { notifications } = useServices();
  const { isLargeText } = useLayoutClass();
  return (
    <Touchable
      accessibilityHint="Opens your phone’s settings"
      onPress={notifications.openSystemSettings}
      className="min-h-12 flex-row items-center gap-2.5 rounded-button bg-warningSoft px-4 py-2"
    >
      <View className="flex-1">
        <Text variant="smallLabel" color="warning">
          Notifications are off
        </Text>
        <Text variant="small">Timers still run. Keep Lowflame open to hear them.</Text>
      </View>
      {!isLargeText && (
        <Text variant="strong" color="warning">
          Turn on
        </Text>
      )}
    </Touchable>
  );
}
