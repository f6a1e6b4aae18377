import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";
import type { PagerProps } from "../services";

export function Pager({ pageIndex, onPageChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(pageIndex);
  const [initialPage] = useState(pageIndex);

  useEffect(() => {
    if (nativeIndexRef.current === pageIndex) return;
    nativeIndexRef.current = pageIndex;
    // An animated change reports its page late, which could undo a newer change of pageIndex.
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      testID="pager"
      style={{ flex: 1 }}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent: { position } }) => {
        // The event also fires on mount and after a programmatic change.
        if (position === nativeIndexRef.current) return;
        nativeIndexRef.current = position;
        onPageChange(position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={{ width: "100%", height: "100%" }}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
