import filter from "../modules/dns-blocker";

const NO_FILTER = {
  supported: false,
  enabled: false,
  revoked: false,
  privateDns: false,
  counts: {},
};

export const readBlockerStatus = async () => (filter ? filter.getStatus() : NO_FILTER);

/** False if the user declined the system's VPN prompt. */
export const startBlocker = (domains) => filter.start(domains);
export const setBlockedDomains = (domains) => filter.setDomains(domains);
export const stopBlocker = () => filter.stop();
export const wipeBlocker = async () => filter?.wipe();

/** Calls `listener` when a lookup is blocked or the VPN is revoked. */
export function onBlockerNews(listener) {
  const subscriptions = ["blocked", "revoked"].map((name) => filter?.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
