import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,server,dev,test}/**/*.test.ts"],
    setupFiles: ["test/support/seedProperties.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
