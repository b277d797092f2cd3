import { readFileSync } from "node:fs";

import moduleConfig from "../../modules/dns-blocker/expo-module.config.json";
import withDnsBlocker from "../../modules/dns-blocker/plugin.cjs";
import { createBlockerStandIn } from "../../test/blockerStandIn.js";

const kotlinSource = (className) =>
  readFileSync(
    `modules/dns-blocker/android/src/main/java/${className.replaceAll(".", "/")}.kt`,
    "utf8",
  );

const nameOf = (element) => element.$["android:name"];

const bareManifest = () => ({
  manifest: {
    application: [
      {
        $: { "android:name": ".MainApplication" },
        service: [{ $: { "android:name": "other.Service" } }],
      },
    ],
  },
});

async function applyPlugin(manifest) {
  const config = withDnsBlocker({ name: "Tracker", slug: "tracker" });
  const result = await config.mods.android.manifest({
    ...config,
    modResults: manifest,
    modRequest: {},
  });
  return result.modResults;
}

test("the module is null where there is no native side", () => {
  expect(jest.requireActual("../../modules/dns-blocker").default).toBeNull();
});

test("the stand-in has exactly the native module's functions", () => {
  const source = kotlinSource(moduleConfig.android.modules[0]);
  const native = [...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)].map(
    ([, name]) => name,
  );
  expect(Object.keys(createBlockerStandIn()).sort()).toEqual(
    [...native, "addListener", "script"].sort(),
  );
});

describe("the config plugin", () => {
  test("declares components that exist in the Kotlin source, and keeps the others", async () => {
    const [app] = (await applyPlugin(bareManifest())).manifest.application;
    const [other, service] = app.service.map(nameOf);
    const [receiver] = app.receiver.map(nameOf);

    expect(other).toBe("other.Service");
    expect(kotlinSource(service)).toMatch(/^class BlockerService : VpnService\(\)/m);
    expect(kotlinSource(receiver)).toMatch(/^class RestartReceiver : BroadcastReceiver\(\)/m);
  });

  test("lets only the system bind the service, and opts out of always-on", async () => {
    const [app] = (await applyPlugin(bareManifest())).manifest.application;
    const service = app.service.at(-1);

    expect(service.$).toMatchObject({
      "android:exported": "false",
      "android:permission": "android.permission.BIND_VPN_SERVICE",
    });
    expect(service["meta-data"][0].$).toEqual({
      "android:name": "android.net.VpnService.SUPPORTS_ALWAYS_ON",
      "android:value": "false",
    });
  });

  test("changes nothing on a second run", async () => {
    const once = await applyPlugin(bareManifest());
    const twice = await applyPlugin(await applyPlugin(bareManifest()));
    expect(twice).toEqual(once);
  });
});
