import type { DataContext } from "../context";
import type { Feature } from "../feature";
import { MAX_ATTEMPT_COUNT } from "./jobAttempts";

async function printSuspendedJobs({ database }: DataContext): Promise<void> {
  const jobs = await database
    .selectFrom("jobAttempts")
    .selectAll()
    .where("attemptCount", ">=", MAX_ATTEMPT_COUNT)
    .orderBy("queue")
    .orderBy("key")
    .execute();
  if (jobs.length === 0) console.log("No job is suspended.");
  for (const { queue, key, retryAt, lastError } of jobs) {
    const cause = lastError ?? "The last attempt did not finish.";
    console.log(`${queue} ${key}, next attempt at ${retryAt}: ${cause}`);
  }
}

async function resumeJobs({ database }: DataContext): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom("jobAttempts")
    .where("attemptCount", ">=", MAX_ATTEMPT_COUNT)
    .executeTakeFirstOrThrow();
  console.log(`Resumed jobs: ${numDeletedRows}`);
}

export const jobsFeature: Feature = {
  registerCommands(program, runWithDatabase) {
    program
      .command("suspended-jobs")
      .description("List the background jobs that keep failing")
      .action(() => runWithDatabase(printSuspendedJobs));
    program
      .command("resume-jobs")
      .description("Let servers retry every suspended job")
      .action(() => runWithDatabase(resumeJobs));
  },
};
