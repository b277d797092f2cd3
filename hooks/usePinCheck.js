import { useEffect, useState } from "react";
import { useSession } from "../context/Session";
import { correctWait, requirePin } from "../storage/lock";
import { waitLeft } from "../utils/lock";
import useAction from "./useAction";

const TICK_MS = 250;

/** Asks for the current PIN. Wrong tries count the same wherever it is asked for. */
export default function usePinCheck(onRight) {
  const { db, settings } = useSession();
  const action = useAction("The PIN could not be checked. Please try again.");
  const [pin, setPin] = useState("");
  const [now, setNow] = useState(Date.now);
  const wait = action.busy ? 0 : waitLeft(settings, now);
  const waiting = wait > 0;

  useEffect(() => {
    if (settings.lockUntil === null) return;
    function tick() {
      setNow(Date.now());
      // Without the correction the wait only stays longer, and the next tick tries again.
      correctWait(db, settings, Date.now()).catch(() => {});
    }
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [db, settings]);

  return {
    ...action,
    pin,
    wait,
    waiting,
    setPin(text) {
      setPin(text);
      action.clearError("pin");
    },
    submit: () =>
      action.run(async () => {
        setNow(Date.now());
        try {
          await requirePin(db, pin, Date.now());
        } finally {
          setPin("");
        }
        await onRight();
      }),
  };
}
