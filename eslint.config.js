import javascript from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

/** Forbids the source files of `workspace` to import from `dev/`, `test/` or `otherWorkspaces`. */
function restrictImports(workspace, otherWorkspaces) {
  const names = ["dev", "test", ...otherWorkspaces];
  const pattern = {
    regex: `^(@chalkline/|(@/)?(\\.\\./)+)(${names.join("|")})(/|$)`,
    message: `${workspace}/ must not import from ${names.join(", ")}.`,
  };
  return {
    files: [`${workspace}/**/*.{js,ts,tsx}`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "{mobile,dev}/{ios,android}",
    "test/results",
    "mobile/*.web.d.ts",
  ]),
  javascript.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true }, globals: globals.node },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: ["{mobile,dev}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...TEST_FILES, "**/*.js", "*.config.ts"],
    extends: [typescript.configs.disableTypeChecked],
  },
  {
    // Expo loads its configuration files and config plugins as CommonJS.
    files: ["{mobile,dev}/**/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  restrictImports("core", ["server", "mobile"]),
  restrictImports("server", ["mobile"]),
  restrictImports("mobile", ["server"]),
);
