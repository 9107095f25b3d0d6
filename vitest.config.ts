import { defineConfig } from "vitest/config";

import { SeasonsFirstSequencer } from "./test/support/seasonsFirstSequencer.ts";
import { skippedTestReporter } from "./test/support/skippedTestReporter.ts";

export default defineConfig({
  test: {
    include: ["{core,server,dev,test}/**/*.test.ts"],
    globalSetup: ["test/support/templateSetup.ts"],
    // Test files share a worker, so that each does not import the server again.
    isolate: false,
    sequence: { sequencer: SeasonsFirstSequencer },
    setupFiles: ["test/support/seedProperties.ts"],
    reporters: ["default", skippedTestReporter],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
