import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";

export default function Wrap({ style, ...props }) {
  return <View style={[styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrap: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
