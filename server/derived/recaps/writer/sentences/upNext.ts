import dayjs from "dayjs";

import type { NextGame, RecapInput, RecapTeam } from "../recapInput";
import { joinSentences } from "./grammar";

const SITE_VERBS: Record<NextGame["site"], string> = {
  home: "hosts",
  away: "visits",
  neutral: "faces",
};

function describeDate(nextDate: string, gameDate: string): string {
  const day = dayjs(nextDate);
  if (nextDate === gameDate) return `later ${day.format("dddd")}`;
  return `on ${day.format(day.isSame(gameDate, "year") ? "dddd, MMMM D" : "MMMM D, YYYY")}`;
}

function describeNextGame({ name, nextGame }: RecapTeam, gameDate: string): string {
  if (!nextGame) return `${name} has no game scheduled`;
  const { site, opponentName, date } = nextGame;
  return `${name} ${SITE_VERBS[site]} ${opponentName} ${describeDate(date, gameDate)}`;
}

export function writeUpNext({ teams: { home, away }, score, date }: RecapInput): string {
  if (!home.nextGame && !away.nextGame) return "Neither team has another game scheduled.";
  if (home.nextGame && home.nextGame.gameId === away.nextGame?.gameId) {
    return `Up next: ${away.name} and ${home.name} meet again ${describeDate(home.nextGame.date, date)}.`;
  }
  const teams = score.home > score.away ? [home, away] : [away, home];
  return `Up next: ${joinSentences(...teams.map((team) => describeNextGame(team, date)))}`;
}
