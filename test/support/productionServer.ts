import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { createInterface } from "node:readline";

import { systemClock } from "../../server/platform/clock";
import { createLogger } from "../../server/platform/logger";
import { openDataContext } from "../../server/openDataContext";
import { createApiClient } from "./apiClient";
import { createTestEnvironment } from "./testServer";

const ROOT_DIRECTORY = resolve(import.meta.dirname, "../..");
/** The arguments that `npm start` gives to Node. */
export const START_ARGUMENTS = createRequire(import.meta.url)("../../package.json")
  .scripts.start.split(" ")
  .slice(1);

/** Starts the output of `npm run build` as a child process, with the helpers of `startTestServer`. */
export async function startProductionServer({ settings, nodeArguments = START_ARGUMENTS } = {}) {
  const { variables, smtp, dispose } = await createTestEnvironment({
    LOG_LEVEL: "info",
    ...settings,
  });
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: variables,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const logLines = [];
  const url = await new Promise((resolveUrl, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolveUrl(address);
    });
    child.on("exit", (code) => reject(new Error(`The server exited with status ${code}.`)));
  }).catch(async (error) => {
    await dispose();
    throw error;
  });
  const { context, close } = await openDataContext(
    variables.DATABASE_URL,
    systemClock,
    createLogger("silent"),
  );
  return {
    url,
    context,
    smtp,
    child,
    logLines,
    databaseUrl: variables.DATABASE_URL,
    ...createApiClient(url, context),
    async stop() {
      child.kill("SIGTERM");
      await Promise.all([exited, close()]);
      await dispose();
    },
  };
}
