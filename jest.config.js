const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const ESM_PACKAGES = [
  "@expo",
  "@formatjs",
  "@gorhom",
  "@react-native",
  "@shopify",
  "expo",
  "react-native",
  "standard-navigation",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      ...moduleNameMapper,
      "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/setupNativeModules.ts"],
    testMatch: ["<rootDir>/test/phone/*.test.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      setupFiles: ["<rootDir>/test/support/setupFastCheck.ts"],
      moduleNameMapper,
      testMatch: [
        "<rootDir>/{constants,db,domain,i18n,scripts,store}/**/__tests__/*.test.ts",
        "<rootDir>/test/native-config/*.test.ts",
      ],
      transformIgnorePatterns: ["/node_modules/(?!@formatjs/|expo/)"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
    "<rootDir>/server",
  ],
};
