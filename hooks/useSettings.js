import { useSession } from "../context/Session";
import { enrolBiometrics, forgetBiometrics, hasStrongBiometrics } from "../services/biometrics";
import { turnLockOff } from "../storage/lock";
import { changeSettings } from "../storage/settings";
import useAction from "./useAction";
import useQuery from "./useQuery";

export default function useSettings() {
  const { db, settings } = useSession();
  const action = useAction("That setting could not be changed. Please try again.");
  return {
    settings,
    failure: action.failure,
    hasBiometrics: Boolean(useQuery(hasStrongBiometrics).data),
    setWeekStart: (weekStart) => action.run(() => changeSettings(db, { weekStart })),
    setBiometrics: (wanted) =>
      action.run(async () => {
        await changeSettings(db, { biometricEnabled: wanted && (await enrolBiometrics()) });
        if (!wanted) await forgetBiometrics();
      }),
  };
}

export function useLockChanges() {
  const { db } = useSession();
  return {
    storePin: (changes) => changeSettings(db, changes),
    async turnOff() {
      await turnLockOff(db);
      // The item unlocks nothing once the setting is off.
      await forgetBiometrics().catch(() => {});
    },
  };
}
