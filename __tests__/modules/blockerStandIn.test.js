import { createBlockerStandIn } from "../../test/blockerStandIn.js";

const LISTED = "example-social.test";
const OFF = { supported: true, enabled: false, revoked: false, privateDns: false, counts: {} };

let blocker;
let script;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 5, 23, 30) });
  blocker = createBlockerStandIn();
  script = blocker.script;
});

afterEach(() => jest.useRealTimers());

test("blocks a listed domain and its subdomains, and reports the day's total", async () => {
  const onBlocked = jest.fn();
  const subscription = blocker.addListener("blocked", onBlocked);
  expect(await blocker.start([LISTED])).toBe(true);

  expect(script.lookUp(`not${LISTED}`)).toBe("NOERROR");
  expect(script.lookUp("M.Example-Social.test")).toBe("NXDOMAIN");
  subscription.remove();
  expect(script.lookUp(LISTED)).toBe("NXDOMAIN");

  expect(onBlocked.mock.calls).toEqual([[{ date: "2026-03-05", count: 1 }]]);
  expect((await blocker.getStatus()).counts).toEqual({ "2026-03-05": 2 });
});

test("stays off when the prompt is declined, and rejects when unsupported", async () => {
  script.consent = false;
  expect(await blocker.start([LISTED])).toBe(false);
  expect(await blocker.getStatus()).toEqual(OFF);

  script.supported = false;
  await expect(blocker.start([LISTED])).rejects.toThrow();
});

test("takes a new list only while it is on", async () => {
  await blocker.setDomains([LISTED]);
  expect(script.lookUp(LISTED)).toBe("NOERROR");

  await blocker.start([]);
  await blocker.setDomains([LISTED]);
  expect(script.lookUp(LISTED)).toBe("NXDOMAIN");

  script.privateDns = true;
  expect(script.lookUp(LISTED)).toBe("NOERROR");
});

test("a revocation turns it off and stands until stop", async () => {
  const onRevoked = jest.fn();
  blocker.addListener("revoked", onRevoked);
  await blocker.start([LISTED]);
  script.revoke();

  expect(onRevoked).toHaveBeenCalledTimes(1);
  expect(script.lookUp(LISTED)).toBe("NOERROR");
  expect(await blocker.getStatus()).toEqual({ ...OFF, revoked: true });
  await blocker.stop();
  expect(await blocker.getStatus()).toEqual(OFF);
});

test("stop keeps the counts and wipe removes them", async () => {
  await blocker.start([LISTED]);
  script.lookUp(LISTED);
  await blocker.stop();
  expect((await blocker.getStatus()).counts).toEqual({ "2026-03-05": 1 });
  await blocker.wipe();
  expect(await blocker.getStatus()).toEqual(OFF);
});
