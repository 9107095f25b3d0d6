import { compact } from "es-toolkit";

import { formatLongDate } from "@chalkline/core/format/dates";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import {
  formatGameStatus,
  formatMatchup,
  formatScoreLine,
  getStatusNote,
  getWinningSide,
  hasScoreToShow,
  hasStarted,
} from "@chalkline/core/games/gameStatus";
import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatStage } from "@chalkline/core/games/stages";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import { findKeptGameId } from "../../ingest/games/mergedGames";
import type { DataContext } from "../../platform/context";
import { createNotFoundError } from "../../platform/http/errors";
import { loadTeam } from "../teams/teamDirectory";
import { getTeamLook } from "./teamPreview";
import type { GameCardSide, LinkPreview } from "./types";

/** A preview has no viewer whose time zone it could use. */
const EASTERN_TIME = new Intl.DateTimeFormat("en-US", {
  timeStyle: "short",
  timeZone: "America/New_York",
});

function formatStatus(game: Game): string {
  if (game.status !== "scheduled") return formatGameStatus(game);
  return game.startTime ? `${EASTERN_TIME.format(new Date(game.startTime))} ET` : "Time TBA";
}

function buildSide(game: Game, side: Side, team: Team): GameCardSide {
  const { pollRank, record } = getTeamAtGame(game, team);
  const winningSide = getWinningSide(game);
  return {
    team: getTeamLook(team),
    name: pollRank ? `#${pollRank} ${team.short}` : team.short,
    record: team.divisionOne && hasPlayed(record) ? formatRecord(record) : null,
    runs: hasScoreToShow(game) ? game[`${side}Runs`] : null,
    hasLost: winningSide !== null && winningSide !== side,
  };
}

export async function loadGamePreview(
  { database }: DataContext,
  requestedId: string,
): Promise<LinkPreview> {
  const gameId = (await findKeptGameId(database, requestedId)) ?? requestedId;
  const game = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const scope = { sport: game.sport, season: game.season };
  const [away, home, recap] = await Promise.all([
    loadTeam(database, scope, game.awayId),
    loadTeam(database, scope, game.homeId),
    database.selectFrom("recaps").select("title").where("gameId", "=", gameId).executeTakeFirst(),
  ]);
  const status = formatStatus(game);
  const date = formatLongDate(game.date);

  return {
    title: `${formatScoreLine(game, away.short, home.short)} · ${status}`,
    description: compact([
      game.status === "final" && recap?.title.replace(/(?<![.!?])$/, "."),
      `${formatMatchup(game, away.short, home.short)}, college ${game.sport}, ${date}.`,
      hasStarted(game) ? "Box score and play-by-play." : "Preview and live score.",
    ]).join(" "),
    card: {
      kind: "game",
      caption: `${SPORT_LABELS[game.sport]} · ${date}`,
      status,
      isLive: game.status === "live",
      note: compact([
        formatStage(game.stage),
        getStatusNote(game),
        game.status !== "final" && game.network,
      ]).join(" · "),
      away: buildSide(game, "away", away),
      home: buildSide(game, "home", home),
    },
  };
}
