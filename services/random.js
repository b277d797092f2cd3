import { bytesToHex } from "@noble/hashes/utils.js";
import { getRandomValues } from "expo-crypto";

// Not getRandomBytes, which can fall back to Math.random in development.
export const randomHex = (byteCount) => bytesToHex(getRandomValues(new Uint8Array(byteCount)));
