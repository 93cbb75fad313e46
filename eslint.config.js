const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18nextPlugin = require("eslint-plugin-i18next");
const prettierConfig = require("eslint-plugin-prettier/recommended");
const globals = require("globals");

const TEST_FILES = ["**/__tests__/**", "test/**"];

const TOOLING_IMPORTS = {
  regex: "^(@ridgeboard/(dev|dev-app|test|bench)|(\\.\\./)+(dev|test|bench))(/|$)",
  message: "Release code must not import from dev/, test/ or bench/.",
};
const APP_IMPORTS = {
  regex: "^(@ridgeboard/(mobile|server)|(\\.\\./)+apps)(/|$)",
  message: "Packages must not import from apps/.",
};
const PLATFORM_IMPORTS = {
  regex: "^(node:|react|expo)",
  message: "packages/domain has no React and no I/O.",
};

const PHYSICAL_CLASS = String.raw`/(^|[\s:])-?((m|p)(l|r)-|(left|right)-(\d|\[)|(border|rounded)-(t|b)?(l|r)(-|\s|$))/`;
const PHYSICAL_STYLE = "/^(margin|padding|border)(Top|Bottom)?(Left|Right)/";
const DIRECTION_MESSAGE = "Use start and end instead of left and right, so the layout mirrors.";

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

/** Matches a relative import that leaves a feature and bypasses the other feature's index.ts. */
function createFeatureImportPattern(directoryDepth) {
  return {
    regex: `^(\\.\\./){${directoryDepth}}[a-z-]+/`,
    message: "Import another feature through its index.ts.",
  };
}

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/.data/",
    "**/uniwind-types.d.ts",
    "**/expo-env.d.ts",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  prettierConfig,
  {
    // tsc and the bundlers resolve imports; these rules would parse every dependency again.
    rules: {
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    // Node code: Expo does not inline its environment, and Playwright's `use` is not a React hook.
    files: ["apps/server/**", "bench/**", "test/**", "dev/**"],
    ignores: ["dev/app/**"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
      "react-hooks/rules-of-hooks": "off",
    },
  },
  restrictImports(["apps/**"], [TOOLING_IMPORTS]),
  restrictImports(["packages/**"], [TOOLING_IMPORTS, APP_IMPORTS]),
  restrictImports(["packages/domain/**"], [TOOLING_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(
    ["apps/mobile/src/features/*/*"],
    [TOOLING_IMPORTS, createFeatureImportPattern(1)],
  ),
  restrictImports(
    ["apps/mobile/src/features/*/*/*"],
    [TOOLING_IMPORTS, createFeatureImportPattern(2)],
  ),
  {
    files: ["apps/mobile/**/*.tsx", "packages/ui/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: {
      "i18next/no-literal-string": "error",
      "no-restricted-syntax": [
        "error",
        { selector: `Literal[value=${PHYSICAL_CLASS}]`, message: DIRECTION_MESSAGE },
        { selector: `TemplateElement[value.raw=${PHYSICAL_CLASS}]`, message: DIRECTION_MESSAGE },
        { selector: `Property[key.name=${PHYSICAL_STYLE}]`, message: DIRECTION_MESSAGE },
        {
          selector:
            "JSXAttribute[name.name=/(^(title|subtitle|message|placeholder|hint|description)|[lL]abel)$/] > Literal[value=/[A-Za-z]/]",
          message: "User-facing text must come from the locale catalogs.",
        },
      ],
    },
  },
]);
