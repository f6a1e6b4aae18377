import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { searchIngredients } from "@/domain/stock/search";
import { getStorageLocations } from "@/domain/stock/stock-item";
import { useServices } from "@/hooks/use-services";
import { EmptyState } from "../ui/illustration";
import { RoundButton } from "../ui/round-button";
import { SearchField } from "../ui/search-field";
import { StockGrid } from "./stock-grid";
import { UndoToast } from "./undo-toast";

export function KitchenSearch({ onClose }: { onClose: () => void }): ReactElement {
  const { catalog } = useServices();
  const [query, setQuery] = useState("");
  const tiles = searchIngredients([...catalog.ingredientsById.values()], query).flatMap(
    (ingredient) =>
      getStorageLocations(ingredient).map((location) => ({
        ingredient,
        location,
        showsLocation: true,
      })),
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-row items-center gap-3 px-5 pb-2 pt-3">
        <SearchField label="Search your kitchen" value={query} onChange={setQuery} />
        <RoundButton icon="close" label="Close search" onPress={onClose} />
      </View>
      <View className="flex-1">
        <StockGrid
          tiles={tiles}
          emptyState={
            <EmptyState
              illustration="no-results"
              title="Not on our list"
              message="The kitchen only lists what Lowflame’s dinners use. Try another name for it."
            />
          }
        />
        <UndoToast />
      </View>
    </KeyboardAvoidingView>
  );
}
