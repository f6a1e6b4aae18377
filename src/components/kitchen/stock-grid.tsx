import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { useLayoutClass } from "@/hooks/use-layout-class";
import { StockTile, type StockTileProps } from "./stock-tile";
import { Deferred } from "../ui/deferred";

/** Leaves room to scroll the last row clear of the Undo toast. */
const BOTTOM_PADDING = 76;

interface StockGridProps {
  tiles: StockTileProps[];
  emptyState?: ReactElement;
}

export function StockGrid({ tiles, emptyState }: StockGridProps): ReactElement {
  const { isLargeText } = useLayoutClass();
  const columnCount = isLargeText ? 2 : 3;
  return (
    <View className="flex-1">
      <Deferred>
        <FlatList
          key={columnCount}
          data={tiles}
          numColumns={columnCount}
          initialNumToRender={5}
          maxToRenderPerBatch={2}
          windowSize={5}
          keyExtractor={({ ingredient, location }) => `${ingredient.id}/${location}`}
          renderItem={({ item: tile }) => (
            <View className="p-[5px]" style={{ width: `${100 / columnCount}%` }}>
              <StockTile {...tile} />
            </View>
          )}
          ListEmptyComponent={emptyState}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: 15,
            paddingTop: 3,
            paddingBottom: BOTTOM_PADDING,
          }}
        />
      </Deferred>
    </View>
  );
}
