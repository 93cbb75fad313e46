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
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.(mjs|[jt]sx?)$": [
        "babel-jest",
        {
          presets: [require.resolve("babel-preset-expo")],
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    setupFilesAfterEnv: [
      "<rootDir>/../../test/app/restrict-to-hermes.ts",
      "<rootDir>/../../test/app/mock-native-modules.tsx",
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 120_000 };
