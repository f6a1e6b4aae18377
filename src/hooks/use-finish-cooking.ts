import { useNavigation } from "@react-navigation/native";
import { resetStack } from "@/navigation/reset-stack";
import { finishCooking } from "@/store/cooking/cooking-thunks";
import { useAppDispatch } from "./use-store";

/** Returns a function that completes the session and opens the cleanup screen. */
export function useFinishCooking(): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return () => {
    dispatch(finishCooking());
    navigation.dispatch(resetStack("Cleanup"));
  };
}
