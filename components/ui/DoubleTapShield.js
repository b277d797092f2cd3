import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment, so that the second half of a double tap cannot land on whatever
 * has just appeared under the finger, such as Setback or Delete. Make it the last child.
 */
export default function DoubleTapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
