import { readdir, stat } from "node:fs/promises";
import { basename, join } from "node:path";

import { StartupError } from "../../../platform/startupError";

const FILE_KINDS = [
  "teams",
  "polls",
  "rosters",
  "games",
  "batting",
  "pitching",
  "fielding",
  "plays",
  "bracket",
  "field",
] as const;
type FileKind = (typeof FILE_KINDS)[number];

export type ImportPaths = Partial<Record<FileKind, string>>;

const EXPECTED_NAMES = FILE_KINDS.map((kind) => `${kind}.csv`).join(", ");

/** "games.csv", "Games (2).CSV" and "games-2025.tsv.gz" are all games. */
function getFileKind(path: string): FileKind | undefined {
  const firstWord = /^([a-z]+).*\.(csv|tsv|txt)(\.gz)?$/.exec(basename(path).toLowerCase())?.[1];
  return FILE_KINDS.find((kind) => kind === firstWord);
}

async function listFiles(path: string): Promise<string[]> {
  try {
    if (!(await stat(path)).isDirectory()) return [path];
    return (await readdir(path)).map((name) => join(path, name));
  } catch (error) {
    throw new StartupError(`Cannot read ${path} (${(error as NodeJS.ErrnoException).code}).`);
  }
}

/** Finds the one file of each kind among `paths`, which are files or directories. */
export async function findImportFiles(paths: string[]): Promise<ImportPaths> {
  const pathsByKind: ImportPaths = {};
  for (const path of paths) {
    const filePaths = await listFiles(path);
    if (!filePaths.some(getFileKind)) {
      throw new StartupError(`Found nothing to import at ${path}. Expected ${EXPECTED_NAMES}.`);
    }
    for (const filePath of filePaths) {
      const kind = getFileKind(filePath);
      if (!kind) continue;
      pathsByKind[kind] ??= filePath;
      if (pathsByKind[kind] !== filePath) {
        throw new StartupError(
          `Both ${pathsByKind[kind]} and ${filePath} are ${kind} files. Import one at a time.`,
        );
      }
    }
  }
  return pathsByKind;
}
