import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import Chip from "./Chip";
import Wrap from "./Wrap";

/** One choice among chips, which wrap or, with `scrolls`, stay on a line. */
export default function ChipChoice({ label, options, value, onChange, scrolls }) {
  const group = (
    <Wrap role="radiogroup" aria-label={label} style={scrolls && styles.oneLine}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Wrap>
  );
  if (!scrolls) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.edgeToEdge}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexGrow: 0, marginHorizontal: -SPACE.page },
  oneLine: { flexWrap: "nowrap", paddingHorizontal: SPACE.page },
});
