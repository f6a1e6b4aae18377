import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useFinishCooking } from "@/hooks/use-finish-cooking";
import type { RootScreenProps } from "@/navigation/routes";

export function FinishCookingSheet({ navigation }: RootScreenProps<"FinishCooking">): ReactElement {
  const finishCooking = useFinishCooking();
  return (
    <Sheet
      title="A timer is still running"
      subtitle="Finishing now cancels it."
      footer={
        <>
          <Button label="Finish anyway" variant="secondary" onPress={finishCooking} />
          <Button label="Keep cooking" onPress={() => navigation.goBack()} />
        </>
      }
    />
  );
}
