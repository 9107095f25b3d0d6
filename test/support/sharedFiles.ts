import { existsSync } from "node:fs";
import { resolve } from "node:path";

const SHARED_DIRECTORY = resolve(import.meta.dirname, "../../../shared");

/** Tests of real press-box files and seasons are skipped where the files are absent, except in CI. */
export const hasSharedFiles = existsSync(SHARED_DIRECTORY);

if (!hasSharedFiles && process.env.CI) {
  throw new Error(`CI must not skip tests, but ${SHARED_DIRECTORY} does not exist.`);
}

export function getSharedPath(...segments) {
  return resolve(SHARED_DIRECTORY, ...segments);
}
