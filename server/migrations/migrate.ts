import { Migrator } from "kysely";

import { StartupError } from "../platform/startupError";
import * as directory from "./001-directory";
import * as games from "./002-games";
import * as accounts from "./003-accounts";
import * as rankings from "./004-rankings";
import * as claims from "./005-claims";
import * as recaps from "./006-recaps";
import * as news from "./007-news";
import * as bracket from "./008-bracket";
import * as alerts from "./009-alerts";
import * as nationalFeed from "./010-national-feed";
import * as corrections from "./011-corrections";
import * as gameLabels from "./012-game-labels";
import * as accountSafeguards from "./013-account-safeguards";
import * as gameTools from "./014-game-tools";
import * as playerIdentity from "./015-player-identity";
import * as scorebook from "./016-scorebook";
import * as realignment from "./017-realignment";
import * as publishedRecords from "./018-published-records";
import * as seasonStructure from "./019-season-structure";
import * as jobAttempts from "./020-job-attempts";
import * as forecast from "./021-forecast";
import * as tournament from "./022-tournament";
import * as leaders from "./023-leaders";
import * as pitchSequence from "./024-pitch-sequence";
import * as decisionSurnames from "./025-decision-surnames";
import * as rpi from "./026-rpi";
import * as feedKeys from "./027-feed-keys";
import * as teamGameIds from "./028-team-game-ids";
import * as voidedActivities from "./029-voided-activities";
import * as settledLines from "./030-settled-lines";
import type { Database } from "../platform/database/schema";

/** A released migration never changes: add a new one at the end. */
const MIGRATIONS = {
  "001-directory": directory,
  "002-games": games,
  "003-accounts": accounts,
  "004-rankings": rankings,
  "005-claims": claims,
  "006-recaps": recaps,
  "007-news": news,
  "008-bracket": bracket,
  "009-alerts": alerts,
  "010-national-feed": nationalFeed,
  "011-corrections": corrections,
  "012-game-labels": gameLabels,
  "013-account-safeguards": accountSafeguards,
  "014-game-tools": gameTools,
  "015-player-identity": playerIdentity,
  "016-scorebook": scorebook,
  "017-realignment": realignment,
  "018-published-records": publishedRecords,
  "019-season-structure": seasonStructure,
  "020-job-attempts": jobAttempts,
  "021-forecast": forecast,
  "022-tournament": tournament,
  "023-leaders": leaders,
  "024-pitch-sequence": pitchSequence,
  "025-decision-surnames": decisionSurnames,
  "026-rpi": rpi,
  "027-feed-keys": feedKeys,
  "028-team-game-ids": teamGameIds,
  "029-voided-activities": voidedActivities,
  "030-settled-lines": settledLines,
};

/** Applies pending migrations in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new StartupError(
      `Cannot migrate the database (${(error as Error).message}). The role in DATABASE_URL must own a database that is empty, or from this or an earlier version of Chalkline.`,
    );
  }
}
