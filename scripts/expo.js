// Runs the Expo CLI with no network, account or telemetry, on any operating system.
process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";
await import("expo/bin/cli");
