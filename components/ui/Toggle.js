import { Platform, Switch } from "react-native";
import { usePalette } from "../../context/theme";

export default function Toggle({ label, ...props }) {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      hitSlop={12}
      ios_backgroundColor={palette.outline}
      thumbColor={palette.onAccent}
      trackColor={{ false: palette.outline, true: palette.accent }}
      {...Platform.select({ web: { activeThumbColor: palette.onAccent } })}
      {...props}
    />
  );
}
