import { View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { themed } from "../../context/theme";

export default function Meter({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { backgroundColor: palette.hairline, borderRadius: RADIUS.round, overflow: "hidden" },
  fill: { backgroundColor: palette.accent, height: 8 },
}));
