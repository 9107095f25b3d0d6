import { execFile } from "node:child_process";
import { resolve } from "node:path";

const PROJECT_DIRECTORY = resolve(import.meta.dirname, "../..");

/** Runs `npm run admin` from source in a child process. Resolves to its exit code and output. */
export function runAdminCommand(commandArguments, variables, nodeArguments = []) {
  return new Promise((resolveResult) => {
    execFile(
      process.execPath,
      [...nodeArguments, "--import", "tsx", "server/cli/main.ts", ...commandArguments],
      { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...variables } },
      (error, stdout, stderr) =>
        resolveResult({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Pulls softball's 2026 season from the stand-in `source`. */
export function runPullCommand(databaseUrl, source) {
  return runAdminCommand(["pull", "--sport", "softball", "--season", "2026"], {
    DATABASE_URL: databaseUrl,
    NCAA_API_URL: source.url,
    NCAA_API_REQUESTS_PER_SECOND: "1000",
  });
}
