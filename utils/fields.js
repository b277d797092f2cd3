// The kinds of field that records are made of. `problem` says what a bad value must be instead,
// and `tidy` gives the value as it is stored.
import { MAX_ID_LENGTH, MAX_TIMESTAMP } from "../constants/limits.js";
import { numberText } from "./format.js";
import { fitsIn, storableText } from "./text.js";

export function field(type, isValid, expectation) {
  return { type, problem: (value) => (isValid(value) ? undefined : `must be ${expectation}`) };
}

export function text(maxLength, { required = false } = {}) {
  return {
    type: "text",
    canBeLong: true,
    tidy: (value) => (typeof value === "string" ? storableText(value) : value),
    problem(value) {
      if (typeof value !== "string") return "must be text";
      if (required && value.trim() === "") return "cannot be empty";
      if (!fitsIn(value, maxLength)) return `must be at most ${numberText(maxLength)} characters`;
    },
  };
}

export const wholeNumber = (min, max, expectation) =>
  field(
    "number",
    (value) => Number.isInteger(value) && value >= min && value <= max,
    expectation ?? `a whole number from ${min} to ${numberText(max)}`,
  );

export const oneOf = (values) =>
  field(
    typeof values[0] === "number" ? "number" : "text",
    (value) => values.includes(value),
    `one of ${values.join(", ")}`,
  );

export const nullable = (inner) => ({
  ...inner,
  problem: (value) => (value === null ? undefined : inner.problem(value)),
});

export const listOf = (item) => ({
  type: "list",
  canBeLong: true,
  tidy: item.tidy && ((value) => (Array.isArray(value) ? value.map(item.tidy) : value)),
  problem(value) {
    if (!Array.isArray(value)) return "must be a list";
    for (let index = 0; index < value.length; index++) {
      const problem = item.problem(value[index]);
      if (problem) return `item ${index + 1} ${problem}`;
    }
  },
});

export const id = field(
  "text",
  (value) =>
    typeof value === "string" &&
    value !== "" &&
    fitsIn(value, MAX_ID_LENGTH) &&
    storableText(value) === value,
  `text of 1 to ${MAX_ID_LENGTH} characters`,
);

export const boolean = field("boolean", (value) => typeof value === "boolean", "true or false");

export const timestamp = wholeNumber(0, MAX_TIMESTAMP, "a time in whole milliseconds since 1970");
