import { DEFAULT_INTENSITY } from "../constants/events.js";
import { newId } from "./ids.js";

export function newEvent(behaviourId, now) {
  return {
    id: newId(now),
    behaviourId,
    type: "urge",
    occurredAt: now,
    intensity: DEFAULT_INTENSITY,
    triggers: [],
    note: null,
    thoughtId: null,
  };
}
