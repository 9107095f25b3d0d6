import { defineConfig } from "vitest/config";

import { skippedTestReporter } from "./test/support/skippedTestReporter.ts";

export default defineConfig({
  test: {
    include: ["{core,server,dev,test}/**/*.test.ts"],
    setupFiles: ["test/support/seedProperties.ts"],
    reporters: ["default", skippedTestReporter],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
