import dayjs from "dayjs";

import { formatRecord } from "@chalkline/core/format/teamRecord";
import type { Side } from "@chalkline/core/schemas/games";
import type { Prize } from "@chalkline/core/schemas/stakes";

import type { NextGame, RecapInput } from "../recapInput";
import { getWinner } from "../standouts";
import { joinSentences, joinWords } from "./grammar";

const SITE_VERBS: Record<NextGame["site"], string> = {
  home: "hosts",
  away: "visits",
  neutral: "faces",
};

/** What a prize leads to, until the next game is on the schedule. */
const NEXT_ROUNDS: Record<Exclude<Prize, "national_title">, string> = {
  conference_title: "awaits the NCAA tournament bracket",
  super_regional: "moves on to the super regionals",
  world_series: "moves on to the World Series",
  finals: "plays for the national title",
};

function describeDate(nextDate: string, gameDate: string): string {
  const day = dayjs(nextDate);
  if (nextDate === gameDate) return `later ${day.format("dddd")}`;
  return `on ${day.format(day.isSame(gameDate, "year") ? "dddd, MMMM D" : "MMMM D, YYYY")}`;
}

function describeNextGame(
  { site, opponentName, date, event }: NextGame,
  input: RecapInput,
): string {
  return joinWords(
    `${SITE_VERBS[site]} ${opponentName}`,
    event !== null && event !== input.tournament?.event && `in the ${event}`,
    describeDate(date, input.date),
  );
}

/** "finishes the season 53-15", or `null` if the team's season goes on, or may. */
function describeSeasonEnd(
  { tournament, stage, score, teams }: RecapInput,
  side: Side,
): string | null {
  const isWinner = side === getWinner(score);
  const isChampion = isWinner && tournament?.prize === "national_title";
  const isEliminated =
    !isWinner && tournament?.isLoserEliminated && stage !== "conference_tournament";
  if (!isChampion && !isEliminated) return null;
  const { record } = teams[side];
  return joinWords(
    "finishes the season",
    record && formatRecord(record),
    isChampion && "as national champion",
  );
}

/** What a tournament holds for a team whose next game is not on the schedule. */
function describeNextRound({ tournament, score, stage }: RecapInput, side: Side): string | null {
  if (!tournament || tournament.prize === "national_title") return null;
  if (side === getWinner(score) && tournament.prize) return NEXT_ROUNDS[tournament.prize];
  // The formats of conference tournaments vary, so either team may be out.
  return stage === "conference_tournament" ? null : "awaits its next opponent";
}

function describeFuture(input: RecapInput, side: Side): string | null {
  const { nextGame } = input.teams[side];
  return (
    describeSeasonEnd(input, side) ??
    (nextGame ? describeNextGame(nextGame, input) : describeNextRound(input, side))
  );
}

function describeRematch({
  teams: { home, away },
  tournament,
  series,
  date,
}: RecapInput): string | null {
  if (home.nextGame && home.nextGame.gameId === away.nextGame?.gameId)
    return describeDate(home.nextGame.date, date);
  if (!tournament || home.nextGame || away.nextGame) return null;
  if (tournament.isDeciderForced) return "in the deciding game";
  return series?.gameNumber === 1 ? "in Game 2" : null;
}

export function writeUpNext(input: RecapInput): string {
  const { teams, tournament, score } = input;
  const rematch = describeRematch(input);
  if (rematch) return `Up next: ${teams.away.name} and ${teams.home.name} meet again ${rematch}.`;

  const sides: Side[] = getWinner(score) === "home" ? ["home", "away"] : ["away", "home"];
  if (!sides.some((side) => describeFuture(input, side)))
    return "Neither team has another game scheduled.";
  const text = joinSentences(
    ...sides.map(
      (side) => `${teams[side].name} ${describeFuture(input, side) ?? "has no game scheduled"}`,
    ),
  );
  return tournament?.prize === "national_title" ? text : `Up next: ${text}`;
}
