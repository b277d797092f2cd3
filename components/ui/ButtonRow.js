import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";

/** Buttons that share a line, or take one each when large text needs it. */
export default function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
