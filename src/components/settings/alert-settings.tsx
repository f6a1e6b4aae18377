import type { ReactElement } from "react";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import {
  REMINDER_HOUR,
  selectPermissionStatus,
  type PermissionStatus,
} from "@/store/notifications/notification-selectors";
import { setNotificationSetting } from "@/store/notifications/notification-thunks";
import { RowCard, Section } from "../ui/card";
import { MenuRow, SwitchRow } from "../ui/row";

const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  undetermined: "We’ll ask with your first timer",
  granted: "Allowed on this phone",
  denied: "Blocked on this phone",
};

export function AlertSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const alertsOn = useAppSelector((state) => state.settings.alertsOn);
  const remindersOn = useAppSelector((state) => state.settings.remindersOn);
  const permissionStatus = useAppSelector(selectPermissionStatus);

  return (
    <Section title="Alerts">
      <RowCard>
        <SwitchRow
          leading="bell-outline"
          title="Timer alerts"
          subtitle={PERMISSION_LABELS[permissionStatus]}
          isOn={alertsOn}
          onChange={(isOn) => dispatch(setNotificationSetting("alertsOn", isOn))}
        />
        <SwitchRow
          leading="clock-alert-outline"
          title="Cook-by reminder"
          subtitle={`At ${REMINDER_HOUR}:00 on a cook-by day`}
          isOn={remindersOn}
          onChange={(isOn) => dispatch(setNotificationSetting("remindersOn", isOn))}
        />
        {permissionStatus === "denied" && (
          <MenuRow
            leading="cellphone-cog"
            title="Allow notifications"
            subtitle="Opens your phone’s settings"
            onPress={notifications.openSystemSettings}
          />
        )}
        {permissionStatus === "granted" && notifications.requiresExactAlarmSetting && (
          <MenuRow
            leading="alarm"
            title="Get alerts on time"
            subtitle="Allow Lowflame under Alarms & reminders"
            onPress={notifications.openExactAlarmSettings}
          />
        )}
      </RowCard>
    </Section>
  );
}
