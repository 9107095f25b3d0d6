import { existsSync } from "node:fs";
import { basename, join, resolve } from "node:path";

import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../server/platform/context";
import { importFiles } from "../../server/ingest/sources/csv/importFiles";
import { StartupError } from "../../server/platform/startupError";

export interface RealSeason {
  season: number;
  directories: { sport: Sport; path: string }[];
}

/** Finds the sports in or at `directory`, and takes the season from the last year in its path. */
export function findRealSeason(directory: string): RealSeason {
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const root = resolve(process.env.INIT_CWD ?? "", directory);
  const directories = SPORTS.map((sport) => ({
    sport,
    path: basename(root) === sport ? root : join(root, sport),
  })).filter(({ path }) => existsSync(path));
  if (directories.length === 0) {
    throw new StartupError(`--season: ${root} has no baseball or softball directory.`);
  }

  const year = root.match(/(?<!\d)(19|20)\d\d(?!\d)/g)?.at(-1);
  if (!year) throw new StartupError(`--season: ${root} must name its year, as in season-2025.`);
  return { season: Number(year), directories };
}

export async function importRealSeason(
  context: DataContext,
  { season, directories }: RealSeason,
): Promise<void> {
  for (const { sport, path } of directories) {
    await importFiles(context, {
      sport,
      season,
      paths: [path],
      onProgress: (message) => console.log(`${sport}: ${message}`),
      onProblem: (problem) => console.warn(problem),
    });
  }
}
