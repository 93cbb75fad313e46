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

const PHYSICAL_CLASS = String.raw`/(^|[\s:])-?((m|p)(l|r)-|(left|right)-|(border|rounded)-(t|b)?(l|r)(-|\s|$))/`;
const PHYSICAL_STYLE = "/^(left$|right$|(margin|padding|border)(Top|Bottom)?(Left|Right))/";
const ALIGNMENT_CLASS = String.raw`/\btext-(left|right)\b/`;

const PHYSICAL_LAYOUT_SYNTAX = {
  selector: [
    buildStringSelector(PHYSICAL_CLASS),
    `ObjectExpression > Property[key.name=${PHYSICAL_STYLE}]`,
  ].join(),
  message: "Use start and end instead of left and right, so the layout mirrors.",
};
const PHYSICAL_ALIGNMENT_SYNTAX = {
  selector: [
    buildStringSelector(ALIGNMENT_CLASS),
    ":matches(Property[key.name=textAlign], JSXAttribute[name.name=textAlign]) Literal[value=/^(left|right)$/]",
  ].join(),
  message: "Use the align prop of Text instead of left and right, so the text mirrors.",
};

// Yoga ignores the flex basis of a row's only flexible child when that child grows and shrinks.
const GROW_WITH_SHRINK_SYNTAX = {
  selector: buildStringSelector(String.raw`/^(?=(.*\s)?grow(\s|$))(?=(.*\s)?shrink(\s|$))/`),
  message: "Use max-w-full instead of shrink beside grow, so the row wraps on phones.",
};

const WHITESPACE_CHILD_SYNTAX = {
  selector: String.raw`:matches(JSXElement[openingElement.name.name!=Text], JSXFragment) > JSXExpressionContainer > Literal[value=/^\s+$/]`,
  message: "React Native accepts a string child only inside Text, even if it is whitespace.",
};

const TEXT_PROP =
  "/(^(subtitle|placeholder|error|hint|accessibilityHint)|[tT]itle|[mM]essage|[dD]escription|[lL]abel)$/";
const TEXT_LITERAL = buildStringSelector(String.raw`/[A-Za-z\u0621-\u064A]/`);
const TEXT_CONTAINER = `:matches(${[
  `JSXAttribute[name.name=${TEXT_PROP}]`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer`,
  ":matches(JSXElement, JSXFragment) > JSXExpressionContainer",
  // The theme also has `title` and `label` keys, whose values are font classes and font names.
  `Property[key.name=${TEXT_PROP}]:not([value.value=/^font-|_/])`,
].join()})`;

const LITERAL_TEXT_SYNTAX = {
  selector: [
    `${TEXT_CONTAINER} > ${TEXT_LITERAL}`,
    `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  ].join(),
  message: "User-facing text must come from the locale catalogs, not from a literal string.",
};

/** Returns a selector for string literals and template literals that match `pattern`. */
function buildStringSelector(pattern) {
  return `:matches(Literal[raw=/^["']/][value=${pattern}], TemplateLiteral:has(> TemplateElement[value.cooked=${pattern}]))`;
}

/** Expo's TypeScript rules match only .ts and .tsx, which would leave .mts files unlinted. */
function includeMtsFiles(config) {
  return config.files?.includes("**/*.ts")
    ? { ...config, files: [...config.files, "**/*.mts"] }
    : config;
}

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
  expoConfig.map(includeMtsFiles),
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
    files: ["**/*.{ts,tsx,mts}"],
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
    files: ["{apps,packages}/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    // The default exclusions also allow upper-case words, such as "SKU".
    rules: { "i18next/no-literal-string": ["error", { words: { exclude: [/^\P{L}+$/u] } }] },
  },
  {
    files: ["apps/mobile/{app,src}/**/*.{ts,tsx}", "packages/{push,ui}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        LITERAL_TEXT_SYNTAX,
        PHYSICAL_LAYOUT_SYNTAX,
        PHYSICAL_ALIGNMENT_SYNTAX,
        GROW_WITH_SHRINK_SYNTAX,
        WHITESPACE_CHILD_SYNTAX,
      ],
    },
  },
  {
    // These two components map start and end to a physical text alignment for all other code.
    files: ["packages/ui/src/components/text.tsx", "packages/ui/src/internal/fields/input-box.tsx"],
    rules: { "no-restricted-syntax": ["error", LITERAL_TEXT_SYNTAX, PHYSICAL_LAYOUT_SYNTAX] },
  },
]);
