import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { themed } from "../../context/theme";

export default function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  group: { backgroundColor: palette.card, borderRadius: RADIUS.card, overflow: "hidden" },
  divided: { borderTopColor: palette.hairline, borderTopWidth: StyleSheet.hairlineWidth },
}));
