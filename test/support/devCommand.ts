import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";

import { createTestDatabase } from "./database";

const ADDRESSES = /App +(?<appUrl>\S+)\s+API +(?<apiUrl>\S+)\s+Inbox +(?<inboxUrl>\S+)\s/;

/** Starts the script of `npm run dev` on a throwaway database, and waits for its addresses. */
export async function startDevCommand(options = []) {
  const database = await createTestDatabase();
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/server/main.ts", "--database", database.name, "--reset", ...options],
    { cwd: resolve(import.meta.dirname, "../.."), stdio: ["ignore", "pipe", "inherit"] },
  );
  const exited = once(child, "exit").finally(database.drop);
  const urls = await new Promise((resolveUrls, reject) => {
    let output = "";
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const match = ADDRESSES.exec(output);
      if (match) resolveUrls(match.groups);
    });
    child.on("exit", (code) => reject(new Error(`The dev command exited with status ${code}.`)));
  });

  /** Interrupts the command, and resolves to its exit status. */
  async function stop() {
    child.kill("SIGINT");
    await exited;
    return child.exitCode;
  }
  return { ...urls, stop };
}
