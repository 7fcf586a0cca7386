const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["test/**", "**/__tests__/**", "playwright.config.ts"];
const NODE_FILES = ["server/**", "scripts/**", "plugins/**", "**/*.config.js"];
const DEV_IMPORTS = { regex: "^(@/|\\./|(\\.\\./)+)(dev|test)(/|$)", message: "Only dev/ and tests import these." };

const restrictImports = (...patterns) => ({
  "no-restricted-imports": [
    "error",
    {
      paths: [
        {
          name: "lucide-react-native",
          message: "The root import bundles every icon. Import lucide-react-native/icons/<name>.",
        },
        { name: "dayjs/plugin/timezone", message: "It gives wrong results on Hermes. Use domain/time." },
      ],
      patterns: [DEV_IMPORTS, ...patterns],
    },
  ],
});

const MISSING_IN_HERMES = [
  ...["DisplayNames", "DurationFormat", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
  ...["supportedValuesOf", "formatToParts", "formatRange", "toSorted", "groupBy", "fromAsync"].map((property) => ({
    property,
  })),
].map((entry) => ({ ...entry, message: "Hermes lacks it on at least one platform." }));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/expo-env.d.ts", "test-results", "android", "ios"]),
  expoConfig,
  {
    // TypeScript checks these, and the import plugin has to parse every dependency to do the same.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/consistent-type-imports": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { "@typescript-eslint/no-floating-promises": "error", "@typescript-eslint/no-non-null-assertion": "error" },
  },
  { ignores: ["dev/**", ...TEST_FILES], rules: restrictImports() },
  {
    ignores: ["dev/**", ...TEST_FILES, ...NODE_FILES],
    rules: { "no-console": "error", "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports({
        regex: "^(?!\\./|@/domain/|dayjs|valibot$)",
        message: "domain/ imports only itself, dayjs and valibot.",
      }),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: "domain/ takes `now` as a parameter.",
        },
      ],
    },
  },
  { files: [...NODE_FILES, ...TEST_FILES], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
