import { localDate } from "../utils/time.js";

const freshState = () => ({
  enabled: false,
  revoked: false,
  domains: [],
  counts: {},
});

const DEFAULT_SCRIPT = { consent: true, supported: true, privateDns: false };

function isListed(name, domains) {
  const dotted = `.${name.toLowerCase().replace(/\.$/, "")}`;
  return domains.some((domain) => dotted.endsWith(`.${domain.toLowerCase()}`));
}

// The native module's interface, with `script` to play the phone's part.
// Unlike the engine it counts every lookup, however soon it repeats.
export function createBlockerStandIn() {
  let state = freshState();
  const subscriptions = new Set();

  function emit(name, payload) {
    for (const subscription of [...subscriptions]) {
      if (subscription.name === name) subscription.listener(payload);
    }
  }

  function turnOff({ revoked }) {
    state = { ...state, enabled: false, revoked, domains: [] };
  }

  const script = {
    ...DEFAULT_SCRIPT,

    lookUp(name) {
      if (script.privateDns || !isListed(name, state.domains)) return "NOERROR";
      const date = localDate(Date.now());
      const count = (state.counts[date] ?? 0) + 1;
      state.counts[date] = count;
      emit("blocked", { date, count });
      return "NXDOMAIN";
    },

    revoke() {
      if (!state.enabled) return;
      turnOff({ revoked: true });
      emit("revoked", {});
    },

    reset() {
      state = freshState();
      subscriptions.clear();
      Object.assign(script, DEFAULT_SCRIPT);
    },
  };

  return {
    script,

    async getStatus() {
      return {
        supported: script.supported,
        enabled: state.enabled,
        revoked: state.revoked,
        privateDns: script.privateDns,
        counts: { ...state.counts },
      };
    },

    async start(domains) {
      if (!script.supported) throw new Error("Blocking needs Android 10");
      if (!state.enabled && !script.consent) return false;
      state = { ...state, enabled: true, revoked: false, domains: [...domains] };
      return true;
    },

    async setDomains(domains) {
      if (state.enabled) state.domains = [...domains];
    },

    async stop() {
      turnOff({ revoked: false });
    },

    async wipe() {
      state = freshState();
    },

    addListener(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
  };
}
