import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import Card from "./Card";
import ThemedText from "./ThemedText";

export default function EmptyNote({ title, detail, children }) {
  return (
    <Card style={styles.card}>
      <ThemedText variant="heading">{title}</ThemedText>
      {detail && <ThemedText tone="muted">{detail}</ThemedText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.gap, padding: SPACE.page } });
