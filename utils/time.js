// A "day" is a local calendar date, numbered from 1 January 1970. Its length varies.
export const MINUTE = 60 * 1000;
export const HOUR = 60 * MINUTE;
export const NOMINAL_DAY = 24 * HOUR;

/** The instant whose UTC reading is what a local clock showed at `time`. */
export function wallClock(time) {
  return time - Math.round(new Date(time).getTimezoneOffset() * MINUTE);
}

export function dayOf(time) {
  return Math.floor(wallClock(time) / NOMINAL_DAY);
}

/** The day's first instant: midnight, or 01:00 where the clocks skip midnight. */
export function startOfDay(day) {
  return new Date(1970, 0, 1 + day).getTime();
}

export function daysSince(time, now) {
  return Math.max(0, dayOf(now) - dayOf(time));
}

/** Today and the `length - 1` dates before it; `to` is exclusive. */
export function rangeEndingToday(length, now) {
  const lastDay = dayOf(now);
  const firstDay = lastDay - length + 1;
  return { firstDay, lastDay, from: startOfDay(firstDay), to: startOfDay(lastDay + 1) };
}

export function sameTimeYesterday(now) {
  const date = new Date(now);
  return date.setDate(date.getDate() - 1);
}

/** Local time as `2027-01-06T14:30:05`. */
export function localIso(time) {
  return new Date(wallClock(time)).toISOString().slice(0, 19);
}

export function localDate(time) {
  return localIso(time).slice(0, 10);
}
