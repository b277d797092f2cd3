import { MEGABYTE } from "../constants/limits.js";
import { dayOf, NOMINAL_DAY, wallClock } from "./time.js";

// A formatter is slow to make and keeps the zone it was made in, so each is made once, for UTC,
// and is given wall-clock times.
function formatter(options) {
  let format;
  return (wallTime) => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: "UTC" });
    return format.format(wallTime);
  };
}

const fullDate = formatter({ day: "numeric", month: "short", year: "numeric" });
const shortDate = formatter({ day: "numeric", month: "short" });
const weekdayDate = formatter({ weekday: "long", day: "numeric", month: "long" });
const clock = formatter({ hour: "numeric", minute: "2-digit" });

export const dateText = (time) => fullDate(wallClock(time));
export const weekdayText = (time) => weekdayDate(wallClock(time));
export const clockText = (time) => clock(wallClock(time));
export const dayText = (day) => shortDate(day * NOMINAL_DAY);

export function momentText(time, now) {
  const date = ["Today", "Yesterday"][dayOf(now) - dayOf(time)] ?? dateText(time);
  return `${date}, ${clockText(time)}`;
}

export const numberText = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ",");

export const nounFor = (count, noun) => (count === 1 ? noun : `${noun}s`);

export const countText = (count, noun) => `${numberText(count)} ${nounFor(count, noun)}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export function sizeText(bytes) {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / 1024)} KB`;
  return `${Number((bytes / MEGABYTE).toFixed(1))} MB`;
}

export function waitText(milliseconds) {
  const seconds = Math.ceil(milliseconds / 1000);
  if (seconds <= 60) return `${seconds} s`;
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) return `${minutes} min ${seconds % 60} s`;
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function dateRangeText(from, to) {
  return dayOf(from) === dayOf(to) ? dateText(from) : `${dateText(from)} to ${dateText(to)}`;
}
