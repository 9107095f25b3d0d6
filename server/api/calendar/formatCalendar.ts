import ical, { ICalEventStatus, ICalEventTransparency, type ICalEventData } from "ical-generator";

import { addDays } from "@chalkline/core/format/dates";
import { HOUR_MS } from "@chalkline/core/format/durations";
import { formatGameStatus, getStatusNote } from "@chalkline/core/games/gameStatus";
import { findDoubleheaderIds } from "@chalkline/core/games/scoreboard";
import { SPORT_LABELS, type Sport } from "@chalkline/core/games/sports";
import { formatStage, getHostId } from "@chalkline/core/games/stages";
import { formatResult, getTeamScore } from "@chalkline/core/games/teamScore";
import { getOpponentId } from "@chalkline/core/rankings/sites";
import type { Game } from "@chalkline/core/schemas/games";

import type { TeamSchedule } from "./queries";

const GAME_DURATIONS_MS: Record<Sport, number> = { baseball: 3 * HOUR_MS, softball: 2 * HOUR_MS };
const REFRESH_INTERVAL_SECONDS = 3600;
/** SEQUENCE is a 32-bit integer, which seconds since 1970 would overflow in 2038. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

/** A game without a start time is an all-day event on its date. */
function getEventTimes({ date, startTime, sport }: Game) {
  if (startTime === null) {
    return { allDay: true, start: new Date(date), end: new Date(addDays(date, 1)) };
  }
  const start = new Date(startTime);
  return { start, end: new Date(start.getTime() + GAME_DURATIONS_MS[sport]) };
}

/** Some calendars hide a cancelled event, so a postponed game is tentative. */
function getEventStatus({ status }: Game): ICalEventStatus {
  if (status === "cancelled") return ICalEventStatus.CANCELLED;
  return status === "postponed" ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

/** A live game shows no score, which would be outdated long before the next refresh. */
function formatSummary(game: Game, teamId: string, matchup: string): string {
  const result = formatResult(getTeamScore(game, teamId));
  if (result) return `${matchup}: ${result}`;
  if (game.status === "scheduled" && game.startTime === null) return `${matchup} (time TBA)`;
  if (game.status === "scheduled" || game.status === "live") return matchup;
  return `${formatGameStatus(game)}: ${matchup}`;
}

function formatDescription(game: Game, url: string): string {
  return [
    formatStage(game.stage),
    game.status === "final" && formatGameStatus(game),
    game.status !== "live" && getStatusNote(game),
    game.network && `On ${game.network}`,
    url,
  ]
    .filter(Boolean)
    .join("\n");
}

/** Formats `games` as iCalendar text. An event's UID is its game's id, so a change replaces it. */
export function formatCalendar({ team, games, teamNames }: TeamSchedule, origin: string): string {
  const doubleheaderIds = findDoubleheaderIds(games);

  function buildEvent(game: Game): ICalEventData {
    const opponentId = getOpponentId(game, team.id);
    const preposition = getHostId(game) === opponentId ? "at" : "vs";
    const suffix = doubleheaderIds.has(game.id) ? `, Game ${game.gameNumber}` : "";
    const matchup = `${team.short} ${preposition} ${teamNames.get(opponentId)}${suffix}`;
    const url = `${origin}/app/games/${encodeURIComponent(game.id)}`;
    const updatedAt = new Date(game.updatedAt);
    return {
      ...getEventTimes(game),
      id: `game-${game.id}@chalkline`,
      sequence: Math.max(0, Math.floor((updatedAt.getTime() - SEQUENCE_EPOCH_MS) / 1000)),
      stamp: updatedAt,
      lastModified: updatedAt,
      summary: formatSummary(game, team.id, matchup),
      description: formatDescription(game, url),
      status: getEventStatus(game),
      transparency: ICalEventTransparency.TRANSPARENT,
      url,
    };
  }

  const calendar = ical({
    prodId: { company: "Chalkline", product: "Team schedule", language: "EN" },
    // The library does not escape line breaks in `name`.
    name: `${team.short} ${SPORT_LABELS[team.sport]}`.replace(/\s+/g, " "),
    ttl: REFRESH_INTERVAL_SECONDS,
    events: games.map(buildEvent),
  });
  return `${calendar.toString()}\r\n`;
}
