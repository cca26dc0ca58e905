const { availableParallelism } = require("node:os");

const { transform } = require("jest-expo/ios/jest-preset");

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@rnmapbox",
  "@sentry/react-native",
  "@shopify/flash-list",
  "phosphor-react-native",
  "@iconify-icons",
];
const COMMON_OPTIONS = {
  roots: ["<rootDir>/test"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  // Reading a global is slow in Jest's sandbox, and drizzle reads these for each column of each query.
  sandboxInjectedGlobals: ["Array", "Object"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createNodeProject(displayName, directories) {
  return {
    ...COMMON_OPTIONS,
    displayName,
    transform,
    testMatch: directories.map(
      (directory) => `<rootDir>/test/${directory}/**/*.test.ts`,
    ),
  };
}

function createPhoneProject(platform) {
  return {
    ...COMMON_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{adapters,screens}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/test/support/mockNativeModules.ts"],
  };
}

module.exports = {
  // The first screen test also compiles the route tree, which takes minutes with an empty cache.
  testTimeout: 300_000,
  maxWorkers: Math.min(availableParallelism(), 6),
  projects: [
    createNodeProject("node", ["unit", "services"]),
    {
      ...createNodeProject("contract", ["contract"]),
      globalSetup: "<rootDir>/test/contract/support/startServer.ts",
      globalTeardown: "<rootDir>/test/contract/support/stopServer.ts",
    },
    createNodeProject("cluster", ["cluster"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
