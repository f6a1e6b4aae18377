import { useState, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { updateStorageState } from "@/store/storage/storage-slice";
import { loadStoredState, overwriteStoredState } from "@/store/storage/storage-thunks";
import { Notice, type NoticeProps } from "../ui/notice";

type StorageNotice = Pick<NoticeProps, "title" | "message" | "actions">;

function useStorageNotice(): StorageNotice | null {
  const dispatch = useAppDispatch();
  const { readStatus, hasWriteFailed, hasDiscardedData } = useAppSelector((state) => state.storage);
  const [isConfirming, setIsConfirming] = useState(false);

  if (readStatus !== "ready" && isConfirming) {
    return {
      title: "Start fresh?",
      message: "The kitchen and settings you saved before will be replaced by what you see now.",
      actions: [
        { label: "Cancel", onPress: () => setIsConfirming(false) },
        { label: "Yes, start fresh", onPress: () => void dispatch(overwriteStoredState()) },
      ],
    };
  }
  if (readStatus !== "ready") {
    return {
      title: "Your saved kitchen won’t open",
      message:
        readStatus === "newerVersion"
          ? "It needs a newer version of Lowflame. Until then, changes aren’t saved."
          : "You can still cook, but changes aren’t saved.",
      actions: [
        { label: "Try again", onPress: () => void dispatch(loadStoredState()) },
        { label: "Start fresh", onPress: () => setIsConfirming(true) },
      ],
    };
  }
  if (hasWriteFailed) {
    return {
      title: "Your last change isn’t saved",
      message: "Your phone may be full. We’ll try again with your next change.",
    };
  }
  if (hasDiscardedData) {
    return {
      title: "Some saved details couldn’t be read",
      message: "We kept everything else. Give your kitchen a quick look.",
      actions: [
        { label: "OK", onPress: () => dispatch(updateStorageState({ hasDiscardedData: false })) },
      ],
    };
  }
  return null;
}

/** Shows any storage problem above `children`. The banner then takes over the top inset. */
export function StorageBannerLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useStorageNotice();
  useAnnouncement(notice?.title);

  return (
    <>
      {notice && (
        <View
          role="alert"
          className="max-h-[40%] bg-warningSoft"
          style={{ paddingTop: insets.top }}
        >
          <ScrollView alwaysBounceVertical={false}>
            <Notice tone="warning" icon="content-save-alert-outline" {...notice} />
          </ScrollView>
        </View>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}
