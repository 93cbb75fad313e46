const { availableParallelism } = require("node:os");

const MAX_WORKER_COUNT = 6;

/** Dependencies that ship TypeScript, JSX or ES modules, by name prefix. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@formatjs",
  "@gluestack-ui",
  "@gorhom",
  "@react-native",
  "country-to-currency",
  "d3-",
  "expo",
  "internmap",
  "react-native",
  "standard-navigation",
  "uniwind",
];

/** Files of those packages that are already CommonJS, and slow to transform. */
const COMPILED_FILE_PATTERNS = [
  "/node_modules/expo-router/build/(?!testing-library|import-mode)",
  "/node_modules/expo/virtual/streams",
  "/node_modules/react-native/Libraries/Renderer/implementations/",
];

/** Their code is the same on both platforms, and routes.test.tsx renders their screens on Android. */
const PLATFORM_INDEPENDENT_TEST_PATTERNS = [
  "/src/(api|forms|state)/",
  "/src/features/(accounts|imports|inventory|job-materials|jobs|qc|reports|roles|stock|warehouses)/",
];

function createTransformer(platform, presetOptions) {
  return [
    "babel-jest",
    {
      presets: [[require.resolve("babel-preset-expo"), presetOptions]],
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
      inputSourceMap: false,
    },
  ];
}

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: [
      "<rootDir>/src",
      "<rootDir>/../../packages/ui",
      "<rootDir>/../../packages/push",
      "<rootDir>/../../dev/app",
      "<rootDir>/../../test/app",
    ],
    testPathIgnorePatterns: [
      "/node_modules/",
      ...(platform === "android" ? PLATFORM_INDEPENDENT_TEST_PATTERNS : []),
    ],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      // Testing libraries register hooks on import, so tests import eagerly.
      "(\\.test|/render-app)\\.tsx?$": createTransformer(platform, { lazyImports: false }),
      // Each test file has its own module registry, and should load only the modules that it uses.
      "\\.(mjs|[jt]sx?)$": createTransformer(platform, { lazyImports: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
      ...COMPILED_FILE_PATTERNS,
    ],
    setupFiles: ["<rootDir>/../../test/app/define-expo-os.ts"],
    setupFilesAfterEnv: [
      "<rootDir>/../../test/app/restrict-to-hermes.ts",
      "<rootDir>/../../test/app/mock-native-modules.tsx",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: "1500MB",
  testTimeout: 120_000,
};
