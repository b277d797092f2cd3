import { useState } from "react";
import { HOUR, sameTimeYesterday } from "../../utils/time";
import ChipChoice from "../ui/ChipChoice";
import Field from "../ui/Field";
import TimePicker from "../ui/TimePicker";

const QUICK_TIMES = {
  Now: (now) => now,
  "An hour ago": (now) => now - HOUR,
  Yesterday: sameTimeYesterday,
};
const OPTIONS = Object.keys(QUICK_TIMES).map((label) => ({ label, value: label }));

/** `openedAt` is the time that "Now" stands for until another is chosen. */
export default function WhenField({ value, error, onChange, openedAt }) {
  const [quick, setQuick] = useState({ label: "Now", time: openedAt });

  function choose(label) {
    const time = QUICK_TIMES[label](Date.now());
    setQuick({ label, time });
    onChange(time);
  }

  return (
    <Field label="When" error={error}>
      <ChipChoice
        label="Quick times"
        options={OPTIONS}
        value={quick.time === value ? quick.label : null}
        onChange={choose}
      />
      <TimePicker label="Date and time" value={value} onChange={onChange} />
    </Field>
  );
}
