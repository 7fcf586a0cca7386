module.exports = {
  displayName: "server",
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/../$1" },
  globalSetup: "<rootDir>/src/__tests__/support/globalSetup.ts",
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/setup.ts"],
  transform: {
    // The root Babel config targets React Native.
    "\\.ts$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
};
