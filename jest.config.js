const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      moduleNameMapper,
      testMatch: [
        "<rootDir>/{constants,db,domain,i18n,scripts,store}/**/__tests__/*.test.ts",
        "<rootDir>/test/native-config/*.test.ts",
      ],
      transformIgnorePatterns: ["/node_modules/(?!@formatjs/|expo/)"],
    },
    "<rootDir>/server",
  ],
};
