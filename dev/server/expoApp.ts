import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";

import type { StopFunction } from "../../server/platform/feature";
import { StartupError } from "../../server/platform/startupError";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
const PROJECT_DIRECTORY = new URL("..", import.meta.url);
const STATUS_POLL_INTERVAL_MS = 250;

const EXPO_VARIABLES = {
  EXPO_OFFLINE: "true",
  EXPO_NO_TELEMETRY: "true",
  // Without a terminal, skips the download of the desktop debugger and the Bonjour announcement.
  EXPO_UNSTABLE_HEADLESS: String(!process.stdout.isTTY),
};

interface ExpoApp {
  url: string;
  /** Resolves when Expo exits. While it reads the keyboard, only it sees Ctrl+C. */
  exited: Promise<unknown>;
  stop: StopFunction;
}

function isListening(origin: string): Promise<boolean> {
  return fetch(`${origin}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo's development server for dev/, and resolves once it listens. */
export async function startExpoApp(port: number, variables: NodeJS.ProcessEnv): Promise<ExpoApp> {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, "start", "--port", String(port)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_VARIABLES, ...variables, ...process.env },
    stdio: "inherit",
  });
  const exited = once(child, "exit");
  // Also covers a crash of this process.
  process.once("exit", () => child.kill());

  const origin = `http://localhost:${port}`;
  while (!(await isListening(origin))) {
    const status = child.exitCode ?? child.signalCode;
    if (status !== null) throw new StartupError(`Expo exited with status ${status}.`);
    await setTimeout(STATUS_POLL_INTERVAL_MS);
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }
  return { url: `${origin}/app/`, exited, stop };
}
