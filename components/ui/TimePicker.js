import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { usePalette, useScheme } from "../../context/theme";
import { clockText, dateText } from "../../utils/format";
import Button from "./Button";
import Wrap from "./Wrap";

/** The system's picker for a date and time, or with `dateOnly` for a date. Values are in ms. */
export default function TimePicker({ label, value, onChange, dateOnly }) {
  const scheme = useScheme();
  const palette = usePalette();
  const picker = { value: new Date(value), onValueChange: (_, date) => onChange(date.getTime()) };

  if (Platform.OS === "ios") {
    return (
      <Wrap>
        <DateTimePicker
          accentColor={palette.text}
          accessibilityLabel={label}
          display="compact"
          mode={dateOnly ? "date" : "datetime"}
          themeVariant={scheme}
          {...picker}
        />
      </Wrap>
    );
  }

  // Android has a dialog for a date and another for a time.
  const opener = (mode, text) => (
    <Button
      label={text}
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open({ mode, ...picker })}
    />
  );
  return (
    <Wrap>
      {opener("date", dateText(value))}
      {!dateOnly && opener("time", clockText(value))}
    </Wrap>
  );
}
