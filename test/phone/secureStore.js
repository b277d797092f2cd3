import fs from "node:fs";
import { device, onDevice } from "./device.js";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

export async function setItemAsync(name, value, options) {
  device.beforeChange(`store ${name}`);
  const item = { value, options, enrolment: device.biometrics.enrolment };
  fs.writeFileSync(onDevice("Keystore", name), JSON.stringify(item));
}

export async function getItemAsync(name) {
  if (device.keyRead === "throws") throw new Error("Could not decrypt the value");
  if (device.keyRead === "null" || !fs.existsSync(onDevice("Keystore", name))) return null;
  const { value, options, enrolment } = JSON.parse(fs.readFileSync(onDevice("Keystore", name)));
  if (!options.requireAuthentication) return value;
  if (enrolment !== device.biometrics.enrolment) return null;
  if (device.biometrics.answer !== "success") throw new Error("User canceled the authentication");
  return value;
}

export async function deleteItemAsync(name) {
  device.beforeChange(`forget ${name}`);
  if (device.keyDeletes) fs.rmSync(onDevice("Keystore", name), { force: true });
}
