import { dayOf, daysSince } from "./time.js";

export function streakStart({ createdAt, lastSetbackAt, goalStartAt }) {
  return lastSetbackAt ?? Math.max(createdAt, goalStartAt ?? createdAt);
}

export function streakDays(facts, now) {
  return daysSince(streakStart(facts), now);
}

/** Every run between setbacks, oldest first; the last is the current one. Times are ascending. */
export function streakRuns({ createdAt, goalStartAt, setbackTimes }, now) {
  const today = dayOf(now);
  const firstStart = setbackTimes.length > 0 ? createdAt : streakStart({ createdAt, goalStartAt });
  const runs = [];
  let startDay = Math.min(dayOf(Math.min(firstStart, setbackTimes[0] ?? firstStart)), today);
  for (const time of setbackTimes) {
    const day = Math.min(dayOf(time), today);
    if (day <= startDay) continue;
    runs.push({ startDay, endDay: day, days: day - startDay });
    startDay = day;
  }
  runs.push({ startDay, endDay: today, days: today - startDay, current: true });
  return runs;
}

/**
 * The best streak ever, the runs that touch the range (newest first), and the streak and slips on
 * each date of the range. `slipTimes` goes back to the start of the oldest of those runs.
 */
export function streakHistory(allRuns, slipTimes, { firstDay, lastDay }) {
  const slipsByDay = new Map();
  for (const day of slipTimes.map(dayOf)) slipsByDay.set(day, (slipsByDay.get(day) ?? 0) + 1);

  const days = [];
  for (let day = firstDay; day <= lastDay; day++) {
    days.push({ day, streak: 0, slips: slipsByDay.get(day) ?? 0 });
  }
  const runs = runsInRange(allRuns, firstDay).map((run) => {
    let slips = 0;
    // The date of a setback belongs to the run that it starts.
    for (let day = run.startDay; day < run.endDay + (run.current ? 1 : 0); day++) {
      slips += slipsByDay.get(day) ?? 0;
      if (day >= firstDay) days[day - firstDay].streak = day - run.startDay;
    }
    return { ...run, slips };
  });
  const best = allRuns.reduce((longest, run) => Math.max(longest, run.days), 0);
  return { best, runs: runs.reverse(), days };
}

export function runsInRange(runs, firstDay) {
  return runs.filter((run) => run.endDay >= firstDay);
}
