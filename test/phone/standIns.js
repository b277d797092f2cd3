// Which file in this folder stands in for each library that needs a phone.
export const STAND_INS = {
  "expo-sqlite": "sqlite.js",
  "expo-secure-store": "secureStore.js",
  "expo-file-system": "fileSystem.js",
  "expo-crypto": "system.js",
  "expo-sharing": "system.js",
  "expo-document-picker": "system.js",
  "expo-local-authentication": "system.js",
  "expo-screen-capture": "system.js",
};
