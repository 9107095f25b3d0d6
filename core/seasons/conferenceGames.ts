import { memoize } from "es-toolkit";

import { findSeasonOpeningWeek } from "./calendar";
import { groupGames, listTeamIds } from "./gameGroups";
import { groupMeetings, type Meeting } from "./meetings";
import {
  groupByConference,
  isCalledOff,
  type ConferenceIds,
  type ScheduleGame,
} from "./scheduleGame";

const SERIES_GAME_COUNT = 3;
/** Conference play is under way once more than this share of the active members meet each other. */
const MIN_OPENING_SHARE = 0.4;
/** Until the schedule shows otherwise, a conference is taken to open this long into the season. */
const USUAL_WEEKS_TO_OPENING = 4;

function findOpeningWeek(
  meetings: Meeting[],
  countActiveMembers: (week: number) => number,
): number | undefined {
  const candidates = meetings.filter((meeting) => meeting.length > 1 || !meeting[0].isMidweek);
  const openingGames = groupGames(candidates.flat(), (game) => game.week).find(
    (games) => listTeamIds(games).length > MIN_OPENING_SHARE * countActiveMembers(games[0].week),
  );
  return openingGames?.[0].week;
}

/**
 * Drops a pair's short midweek meetings, except a make-up of an unfinished series and a two-game
 * set between teams that play no full series.
 */
function dropMidweekMeetings(pairMeetings: Meeting[]): ScheduleGame[] {
  const hasFullSeries = pairMeetings.some((meeting) => meeting.length >= SERIES_GAME_COUNT);
  const games: ScheduleGame[] = [];
  for (const meeting of pairMeetings) {
    const isShortMidweek = meeting[0].isMidweek && meeting.length < SERIES_GAME_COUNT;
    const isMakeUp = games.filter((game) => !isCalledOff(game)).length % SERIES_GAME_COUNT !== 0;
    const replacesSeries = meeting.length > 1 && !hasFullSeries;
    if (!isShortMidweek || isMakeUp || replacesSeries) games.push(...meeting);
  }
  return games;
}

/** Finds those of `regularGames`, which are in date order, that count in a conference's table. */
export function findConferenceGames(
  regularGames: ScheduleGame[],
  invitationalGames: ReadonlySet<ScheduleGame>,
  conferenceIds: ConferenceIds,
): Set<ScheduleGame> {
  const usualOpeningWeek = findSeasonOpeningWeek(regularGames) + USUAL_WEEKS_TO_OPENING;
  const listActiveTeamIds = memoize((week: number) =>
    listTeamIds(regularGames.filter((game) => game.week === week && !game.isMidweek)),
  );
  const conferenceGames = groupByConference(regularGames).flatMap((games) => {
    const isMember = (teamId: string) => conferenceIds.get(teamId) === games[0].conferenceId;
    const meetings = groupMeetings(games);
    const openingWeek =
      findOpeningWeek(
        meetings.filter((meeting) => meeting.length > 1 || !invitationalGames.has(meeting[0])),
        (week) => listActiveTeamIds(week).filter(isMember).length,
      ) ?? usualOpeningWeek;
    // A series may start a week before the rest of the conference.
    const openMeetings = meetings.filter(
      (meeting) => meeting[0].week >= openingWeek - (meeting.length > 1 ? 1 : 0),
    );
    return groupGames(openMeetings, (meeting) => meeting[0].pairKey).flatMap(dropMidweekMeetings);
  });
  return new Set(conferenceGames);
}
