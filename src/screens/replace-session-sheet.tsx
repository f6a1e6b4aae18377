import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useAppSelector, useAppStore } from "@/hooks/use-store";
import { resetStack } from "@/navigation/reset-stack";
import type { RootScreenProps } from "@/navigation/routes";
import { selectSessionDinner } from "@/store/cooking/cooking-selectors";
import { prepareDinner } from "@/store/cooking/cooking-thunks";
import { selectPickedDinner } from "@/store/picking/picking-selectors";

export function ReplaceSessionSheet({
  navigation,
}: RootScreenProps<"ReplaceSession">): ReactElement {
  const store = useAppStore();
  const pickedDinner = useAppSelector(selectPickedDinner);
  const [cookingDinner] = useState(() => selectSessionDinner(store.getState()));

  const replaceSession = (): void => {
    if (pickedDinner) store.dispatch(prepareDinner(pickedDinner.id));
    navigation.replace("PrepChecklist");
  };

  return (
    <Sheet
      title="You’re already cooking"
      subtitle={`${cookingDinner?.title} is under way. Starting this dinner ends it and cancels its timers.`}
      footer={
        <>
          <Button label="Start this instead" variant="secondary" onPress={replaceSession} />
          <Button
            label="Carry on cooking"
            onPress={() => navigation.dispatch(resetStack("Cooking"))}
          />
        </>
      }
    />
  );
}
