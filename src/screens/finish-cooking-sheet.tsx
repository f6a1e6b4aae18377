import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppDispatch } from "@/hooks/use-store";
import { resetStack } from "@/navigation/reset-stack";
import type { RootScreenProps } from "@/navigation/routes";
import { finishCooking } from "@/store/cooking/cooking-thunks";

export function FinishCookingSheet({ navigation }: RootScreenProps<"FinishCooking">): ReactElement {
  const dispatch = useAppDispatch();
  const finishDinner = (): void => {
    dispatch(finishCooking());
    navigation.dispatch(resetStack("Cleanup"));
  };

  return (
    <Sheet
      title="A timer is still running"
      subtitle="Finishing now cancels it."
      footer={
        <>
          <Button label="Finish anyway" variant="secondary" onPress={finishDinner} />
          <Button label="Keep cooking" onPress={() => navigation.goBack()} />
        </>
      }
    />
  );
}
