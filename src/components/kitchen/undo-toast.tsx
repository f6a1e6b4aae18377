import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { undoStockChange } from "@/store/stock/stock-slice";
import { FadeInView } from "../ui/fade-in-view";
import { Text } from "../ui/text";
import { TextButton } from "../ui/text-button";

export function UndoToast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const message = useAppSelector((state) =>
    isFocused ? state.stock.undoOffer?.message : undefined,
  );
  useAnnouncement(message && `${message}. Undo is available.`);
  if (!message) return null;

  return (
    <FadeInView style={{ position: "absolute", left: 20, right: 20, bottom: 12 }}>
      <View className="flex-row items-center gap-2 rounded-button bg-textPrimary py-0.5 pl-4 pr-2">
        <Text variant="smallLabel" color="background" className="flex-1 py-2">
          {message}
        </Text>
        <TextButton label="Undo" color="hero" onPress={() => dispatch(undoStockChange())} />
      </View>
    </FadeInView>
  );
}
