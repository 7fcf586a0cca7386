import { assertNoDevSources } from "../bundleSources";

test.each(["/dev/sampleHistory.ts", "/test/localBilling.ts", "/domain/__tests__/cases.ts"])("rejects %s", (source) => {
  expect(() => assertNoDevSources(["/start.tsx", source])).toThrow(source);
});

test("accepts a dependency that has a dev directory", () => {
  expect(() => assertNoDevSources(["/start.tsx", "/node_modules/library/dev/index.js"])).not.toThrow();
});

test("rejects sources in an unknown path format", () => {
  expect(() => assertNoDevSources(["../start.tsx"])).toThrow("path format");
});
