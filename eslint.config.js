const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**", "benchmarks/**"];

const RAW_PRIMITIVES = {
  name: "react-native",
  importNames: ["Text", "Button", "Pressable", "TouchableOpacity", "Switch", "Alert"],
  message: "Use the equivalent from @/components/ui.",
};
const ASSET_BARRELS = ["@expo/vector-icons", "@expo-google-fonts/roboto"].map((name) => ({
  name,
  message: "Import one icon family or font weight by path: the index bundles every asset.",
}));
const ZOD_V4 = { name: "zod", message: "Import zod/v3, which is a fifth of the bytecode." };

/** Returns a config that forbids `patterns` in `files`, in addition to the app-wide bans. */
function restrictImports(files, patterns, paths = [RAW_PRIMITIVES]) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [...paths, ...ASSET_BARRELS, ZOD_V4],
          patterns: [
            { group: ["**/dev/**"], message: "Production code must not import dev/." },
            { group: ["@/services/device/*"], message: "Only an entry imports an adapter." },
            ...patterns,
          ],
        },
      ],
    },
  };
}

function forbidLayers(...layers) {
  return {
    group: layers.map((layer) => `@/${layer}/*`),
    message: "Imports run screens -> components and hooks -> store -> domain.",
  };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/build/", "**/.expo/", "test-results/"] },
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["^@assets/"] }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "@typescript-eslint/no-explicit-any": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", "crypto", "__DEV__"],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toReversed", "toSpliced"].map((property) => ({
          property,
          message: "Hermes may lack this method.",
        })),
        ...["ListFormat", "RelativeTimeFormat", "PluralRules"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes may lack this constructor.",
        })),
      ],
    },
  },
  restrictImports(["src/**"], []),
  restrictImports(["src/components/**", "src/hooks/**"], [forbidLayers("screens")]),
  restrictImports(["src/components/ui/**"], [forbidLayers("screens", "store")], []),
  restrictImports(["src/store/**"], [forbidLayers("screens", "components", "hooks")]),
  restrictImports(
    ["src/domain/**"],
    [
      forbidLayers("screens", "components", "hooks", "store", "services"),
      { group: ["react*", "expo*", "@reduxjs/*"], message: "The domain is framework-free." },
    ],
  ),
]);
