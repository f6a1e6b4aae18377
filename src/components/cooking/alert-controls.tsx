import type { ReactElement } from "react";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { selectPermissionStatus } from "@/store/notifications/notification-selectors";
import {
  openExactAlarmSettings,
  setNotificationSetting,
} from "@/store/notifications/notification-thunks";
import { updateSettings } from "@/store/settings/settings-slice";
import type { ColorName } from "@/theme";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Switch } from "../ui/switch";
import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

export function AlertsToggle({ color }: { color: ColorName }): ReactElement {
  const dispatch = useAppDispatch();
  const alertsOn = useAppSelector((state) => state.settings.alertsOn);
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

/** Explains a refused permission, or offers Android's exact-alarm setting once. */
export function AlertNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const permissionStatus = useAppSelector(selectPermissionStatus);
  const { alertsOn, hasSeenExactAlarmPrompt } = useAppSelector((state) => state.settings);

  if (permissionStatus === "denied") {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Timers still run, and chime while Lowflame is open."
        actions={[{ label: "Open phone settings", onPress: notifications.openSystemSettings }]}
      />
    );
  }
  if (
    permissionStatus === "granted" &&
    alertsOn &&
    notifications.requiresExactAlarmSetting &&
    !hasSeenExactAlarmPrompt
  ) {
    return (
      <Notice
        tone="warning"
        icon="alarm"
        title="Get alerts on time"
        message="Android can delay them unless you allow Lowflame under Alarms & reminders."
        actions={[
          { label: "Allow", onPress: () => dispatch(openExactAlarmSettings()) },
          {
            label: "Not now",
            onPress: () => dispatch(updateSettings({ hasSeenExactAlarmPrompt: true })),
          },
        ]}
      />
    );
  }
  return null;
}
