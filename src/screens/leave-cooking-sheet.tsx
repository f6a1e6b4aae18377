import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { RowList } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { resetStack } from "@/navigation/reset-stack";
import type { RootScreenProps } from "@/navigation/routes";
import { selectHasRunningTimer } from "@/store/cooking/cooking-selectors";
import { clearSession } from "@/store/cooking/cooking-slice";

export function LeaveCookingSheet({ navigation }: RootScreenProps<"LeaveCooking">): ReactElement {
  const dispatch = useAppDispatch();
  const hasRunningTimer = useAppSelector(selectHasRunningTimer);
  const goHome = (): void => navigation.dispatch(resetStack());

  return (
    <Sheet
      title={hasRunningTimer ? "A timer is running" : "Leave this dinner?"}
      footer={<Button label="Keep cooking" onPress={() => navigation.goBack()} />}
    >
      <RowList>
        <MenuRow
          leading="home-variant-outline"
          title="Leave for now"
          subtitle={hasRunningTimer ? "Timers keep running" : "Carry on later from Home"}
          onPress={goHome}
        />
        <MenuRow
          leading="stop-circle-outline"
          title="Stop cooking"
          subtitle={
            hasRunningTimer ? "Ends this dinner and cancels its timers" : "Ends this dinner"
          }
          onPress={() => {
            dispatch(clearSession());
            goHome();
          }}
        />
      </RowList>
    </Sheet>
  );
}
