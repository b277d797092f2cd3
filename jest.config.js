export default { preset: "jest-expo/ios", testMatch: ["<rootDir>/__tests__/**/*.test.js"] };
