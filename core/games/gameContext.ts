import type { DecisionNames } from "../schemas/decisions";
import type { Game, Side } from "../schemas/games";
import type { Conference, Team } from "../schemas/teams";
import { describeStakes } from "../tournaments/describeStakes";
import { getWinningSide } from "./gameStatus";
import { describeSeriesLead } from "./seriesText";
import { formatStage } from "./stages";

/** A source that sends no schedule may yet add a game to a shorter series. */
const MIN_DECIDABLE_GAME_COUNT = 3;

export interface ContextDirectory {
  getTeam: (teamId: string) => Pick<Team, "short" | "conferenceId">;
  conferences: readonly Pick<Conference, "id" | "name">[];
}

/** The phrases that say what a game means. Each is null where it is unknown or does not apply. */
export interface GameContext {
  /** "Athens Regional" or "Exhibition" */
  event: string | null;
  /** "SEC", "ACC at SEC" or "Non-conference" */
  conference: string | null;
  /** "Elimination game" */
  stakes: string | null;
  /** "LSU leads series 1–0" */
  series: string | null;
  /** "W: Doe · L: Roe" */
  decisions: string | null;
  /** "S: Poe" */
  save: string | null;
  network: string | null;
}

function describeConferences(game: Game, { getTeam, conferences }: ContextDirectory) {
  const [away, home] = [game.awayId, game.homeId].map(
    (teamId) => conferences.find(({ id }) => id === getTeam(teamId).conferenceId)?.name,
  );
  if (game.conferenceGame) return home ?? away ?? "Conference game";
  if (away && home && away !== home) return `${away} ${game.neutral ? "vs" : "at"} ${home}`;
  return game.conferenceGame === false ? "Non-conference" : null;
}

/** The series as it stands: before an unfinished game, and after a final. */
function describeSeries(game: Game, names: Record<Side, string>): string | null {
  const { series, status } = game;
  if (!series) return null;
  if (status !== "final") {
    return series.gameNumber === 1 ? "Series opener" : describeSeriesLead(series, names);
  }

  const winningSide = getWinningSide(game);
  const homeWins = series.homeWins + Number(winningSide === "home");
  const awayWins = series.awayWins + Number(winningSide === "away");
  const [wins, losses] = [Math.max(homeWins, awayWins), Math.min(homeWins, awayWins)];
  const remainingGameCount = series.gameCount - series.gameNumber;
  if (series.gameCount >= MIN_DECIDABLE_GAME_COUNT) {
    const leaderName = homeWins > awayWins ? names.home : names.away;
    if (wins === series.gameCount) return `${leaderName} sweeps series`;
    if (wins - losses > remainingGameCount) return `${leaderName} wins series ${wins}–${losses}`;
  }
  return describeSeriesLead({ homeWins, awayWins }, names);
}

export function buildGameContext(
  game: Game,
  directory: ContextDirectory,
  [win, loss, save]: DecisionNames = [],
): GameContext {
  const getTeamName = (teamId: string) => directory.getTeam(teamId).short;
  const stakes = describeStakes(game, getTeamName);
  const event = stakes?.event ?? formatStage(game.stage);
  const isBroadcast = game.status === "scheduled" || game.status === "live";
  return {
    event,
    conference: event ? null : describeConferences(game, directory),
    stakes: stakes?.detail ?? null,
    series: describeSeries(game, {
      home: getTeamName(game.homeId),
      away: getTeamName(game.awayId),
    }),
    decisions: [win && `W: ${win}`, loss && `L: ${loss}`].filter(Boolean).join(" · ") || null,
    save: save ? `S: ${save}` : null,
    network: isBroadcast ? game.network : null,
  };
}
