import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import RoundButton from "./RoundButton";
import ThemedText from "./ThemedText";

export default function PageHeading({ title, subtitle, onBack, action }) {
  return (
    <View style={styles.heading}>
      {onBack && (
        <View style={styles.line}>
          <RoundButton icon="back" label="Back" onPress={onBack} />
          {action}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.words}>
          <ThemedText role="heading" aria-level={1} variant="title">
            {title}
          </ThemedText>
          {subtitle && <ThemedText tone="muted">{subtitle}</ThemedText>}
        </View>
        {!onBack && action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.md },
  line: { flexDirection: "row", gap: SPACE.gap, justifyContent: "space-between" },
  words: { flex: 1, gap: SPACE.xs },
});
