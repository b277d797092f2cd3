import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function confirmByTouch() {
  if (Platform.OS === "web") return;
  // Not every phone can vibrate, and a save must not depend on it.
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
}
