import { useEffect, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import type { RootScreenProps } from "@/navigation/routes";
import { updateSettings } from "@/store/settings/settings-slice";

export function ExactAlarmsSheet({ navigation }: RootScreenProps<"ExactAlarms">): ReactElement {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();

  useEffect(() => {
    dispatch(updateSettings({ hasSeenExactAlarmPrompt: true }));
  }, [dispatch]);

  const openSettings = (): void => {
    notifications.openExactAlarmSettings();
    navigation.goBack();
  };

  return (
    <Sheet
      title="Get alerts on time"
      subtitle="Your timer is running. Android can deliver its alert late unless you allow Lowflame under Alarms & reminders."
      footer={
        <ButtonRow>
          <Button
            label="Not now"
            variant="secondary"
            grow={1}
            onPress={() => navigation.goBack()}
          />
          <Button label="Allow" grow={3} onPress={openSettings} />
        </ButtonRow>
      }
    />
  );
}
