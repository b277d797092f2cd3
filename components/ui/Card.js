import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themed } from "../../context/theme";
import Tap from "./Tap";

export default function Card({ style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Tap : View;
  return <Surface style={[styles.card, style]} {...props} />;
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: RADIUS.card,
    gap: SPACE.sm,
    padding: SPACE.md,
  },
}));
