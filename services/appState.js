// Each function here returns the function that stops listening.
import { AppState } from "react-native";
import { dayOf, MINUTE, startOfDay } from "../utils/time";

function onAppState(wanted, listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (wanted.includes(state)) listener();
  });
  return () => subscription.remove();
}

export const onResume = (listener) => onAppState(["active"], listener);
export const onBackground = (listener) => onAppState(["background"], listener);
// iOS is only "inactive" while the app switcher is open.
export const onLeave = (listener) => onAppState(["inactive", "background"], listener);
export const isInBackground = () => AppState.currentState === "background";

export function onNewDay(listener) {
  let day = dayOf(Date.now());
  let timer;
  // It also looks every minute, because the clock or the zone can change under a long timer.
  function look() {
    const now = Date.now();
    if (dayOf(now) !== day) listener();
    day = dayOf(now);
    timer = setTimeout(look, Math.min(startOfDay(day + 1) - now, MINUTE));
  }
  look();
  return () => clearTimeout(timer);
}

export const stopAll = (stops) => () => stops.forEach((stop) => stop());
