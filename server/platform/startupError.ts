/** A failure that the operator can fix from its one-line message, without a stack trace. */
export class StartupError extends Error {}

/** Runs an entry point, and exits with status 1 and one line if it throws a `StartupError`. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
