import { sql } from "kysely";

import { READ_KIND_LABELS, type ReadKind } from "@chalkline/core/feeds/readKinds";
import { MINUTE_MS } from "@chalkline/core/format/durations";
import { formatGameStatus, isSuspended } from "@chalkline/core/games/gameStatus";
import type { Sport } from "@chalkline/core/games/sports";
import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { ReadHealth, SourceHealth } from "@chalkline/core/schemas/corrections";

import { selectSilentGames } from "../../ingest/corrections/feedHealth";
import { NATIONAL_SOURCE } from "../../ingest/sources/nationalFeed/source";
import type { Database } from "../../platform/database/schema";
import type { Incident } from "./tables";

/** A shorter failure, such as one half-written file, is not worth a mail. */
const MIN_FAILURE_MS = MINUTE_MS;

/** Something that is wrong at the moment. */
export interface Problem extends Omit<Incident, "lastSeenAt" | "notifiedAt"> {
  /** An unconfirmed problem opens no incident, but keeps one open. */
  isConfirmed: boolean;
  /** The `key` of a larger failure. While that is an incident, it accounts for this problem. */
  causeKey?: string;
  /** The time of a silent game's last change. */
  silentSince?: string;
}

function buildReadKey(sport: Sport, kind: ReadKind): string {
  return `read:${sport}:${kind}`;
}

export function buildSenderKey({ name }: SourceHealth): string {
  return buildSourceKey({ kind: "pushed", name });
}

function hasLasted(timestamp: string | null, now: Date): boolean {
  return timestamp !== null && now.getTime() - Date.parse(timestamp) >= MIN_FAILURE_MS;
}

export function listSenderProblems(sources: SourceHealth[], now: Date): Problem[] {
  return sources
    .filter(({ kind, state }) => kind === "pushed" && state === "failing")
    .map((source) => ({
      key: buildSenderKey(source),
      sourceKey: buildSenderKey(source),
      title: `${source.name} is failing`,
      detail: source.lastError ?? "",
      recoveryTitle: `${source.name} has recovered`,
      isConfirmed: hasLasted(source.failingSince, now),
    }));
}

export function listReadProblems(reads: ReadHealth[], now: Date): Problem[] {
  return reads
    .filter(({ failingSince }) => failingSince !== null)
    .map(({ sport, kind, state, failingSince, lastErrorAt, lastError }) => {
      const subject = `${READ_KIND_LABELS[kind]} for ${sport} from the national feed`;
      return {
        key: buildReadKey(sport, kind),
        sourceKey: buildReadKey(sport, kind),
        causeKey: buildReadKey(sport, "scores"),
        title: `${subject} are failing`,
        detail: lastError ?? "",
        recoveryTitle: `${subject} have recovered`,
        // After an outage, a read that is waiting for its retry has only an old error.
        isConfirmed:
          state === "failing" && hasLasted(failingSince, now) && !hasLasted(lastErrorAt, now),
      };
    });
}

export async function listGameProblems(database: Database, now: Date): Promise<Problem[]> {
  const games = await selectSilentGames(database, now)
    .innerJoin("teams as home", "home.id", "homeId")
    .innerJoin("teams as away", "away.id", "awayId")
    .leftJoin("gameFeedStates", "gameId", "games.id")
    .selectAll("games")
    .select(["home.short as homeName", "away.short as awayName"])
    .select(sql<string>`coalesce(state ->> 'lastSourceKey', 'correction:an admin')`.as("source"))
    .execute();
  return games.map((game) => {
    const isNational = game.source === buildSourceKey(NATIONAL_SOURCE);
    const sourceKey = isNational ? buildReadKey(game.sport, "scores") : game.source;
    const sourceName = isNational ? "the national feed" : game.source.replace(/^\w+:/, "");
    const subject = `${game.awayName} at ${game.homeName} (${game.sport})`;
    const isPlayStopped = isSuspended(game) || /delay/i.test(game.statusNote ?? "");
    return {
      key: `game:${game.id}`,
      sourceKey,
      causeKey: sourceKey,
      silentSince: game.updatedAt,
      title: `${subject} has gone silent`,
      detail: `Fans still see “${formatGameStatus(game)}”, with no news from ${sourceName} for over 10 minutes.`,
      recoveryTitle: `${subject} is no longer silent`,
      isConfirmed: !isPlayStopped,
    };
  });
}
