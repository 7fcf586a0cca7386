jest.setTimeout(60_000);

// node-pg-migrate is an ES module, which Jest 29 cannot require. This loads the real package with Node's own loader.
jest.mock("node-pg-migrate", () =>
  process.getBuiltinModule("node:module").createRequire(__filename)("node-pg-migrate"),
);
