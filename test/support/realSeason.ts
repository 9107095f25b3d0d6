import { importFiles } from "../../server/ingest/sources/csv/importFiles";
import { cloneTemplateDatabase } from "./database";
import { getSharedPath } from "./sharedFiles";
import { startTestServer } from "./testServer";

export const REAL_SEASON_TIMEOUT_MS = 900_000;

function importRealSeason(context, sport) {
  return importFiles(context, {
    sport,
    season: 2025,
    paths: [getSharedPath("season-2025", sport)],
    onProblem({ path, line, cause }) {
      throw new Error(`${path}, line ${line}: ${cause}`);
    },
  });
}

/**
 * Starts a server on a copy of the real 2025 season of `sport`, which a test run imports once.
 * Throws if the import reports a problem.
 */
export async function startRealSeasonServer(sport) {
  const database = await cloneTemplateDatabase(sport, (context) =>
    importRealSeason(context, sport),
  );
  const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  return { ...server, stop: () => server.stop().finally(database.drop) };
}
