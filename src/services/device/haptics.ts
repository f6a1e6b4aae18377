import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function playTapHaptic(): void {
  if (Platform.OS === "android") {
    // Virtual_Key exists on every supported Android version; some other types throw.
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
  } else {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }
}
