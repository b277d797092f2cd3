// Lets a plain Node process import services/, with the stand-ins in place of the phone.
import { STAND_INS } from "./standIns.js";

const FILES = { ...STAND_INS, "react-native": "system.js", expo: "system.js" };

export async function resolve(specifier, context, next) {
  if (FILES[specifier]) return next(new URL(FILES[specifier], import.meta.url).href, context);
  if (!specifier.startsWith(".") || /\.\w+$/.test(specifier)) return next(specifier, context);
  return next(`${specifier}.js`, context).catch(() => next(`${specifier}/index.js`, context));
}
