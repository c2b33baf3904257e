import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { houseRules } from "./scripts/lint/house-rules.mjs";

export default defineConfig(
  globalIgnores([".build", "**/.expo", "android", "ios", "dev/.practice", "src/webviews/generated"]),
  expo,
  {
    // The compiler checks these, and they parse every imported package again.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescript.configs.recommended],
    rules: {
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf)$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["index.tsx", "{src,dev,scripts}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  {
    // Playwright and vitest read a fixture's needs from its first parameter, which has to be a pattern even when empty.
    files: ["test/{browser,pages}/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    // A Jest mock's factory may not use the file's imports.
    files: ["test/phone/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  houseRules,
);
