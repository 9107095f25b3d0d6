/** A Vitest reporter that names every skipped test, which the default reporter only counts. */
export const skippedTestReporter = {
  onTestRunEnd(testModules) {
    for (const testModule of testModules) {
      for (const testCase of testModule.children.allTests("skipped")) {
        console.log(`Skipped: ${testModule.relativeModuleId} > ${testCase.fullName}`);
      }
    }
  },
};
