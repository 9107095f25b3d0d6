import type { GameGroup } from "./gameGroups";
import type { ScheduleGame } from "./scheduleGame";

/** Two teams' games on consecutive days or within one weekend. Two or more make a series. */
export type Meeting = GameGroup<ScheduleGame>;

function continuesMeeting(previous: ScheduleGame, game: ScheduleGame): boolean {
  return game.day - previous.day <= 1 || (game.week === previous.week && !previous.isMidweek);
}

/** Splits `games`, which are in date order, into meetings in the order of their first games. */
export function groupMeetings(games: ScheduleGame[]): Meeting[] {
  const meetings: Meeting[] = [];
  const latestMeetings = new Map<string, Meeting>();
  for (const game of games) {
    const latestMeeting = latestMeetings.get(game.pairKey);
    if (latestMeeting?.some((previous) => continuesMeeting(previous, game))) {
      latestMeeting.push(game);
    } else {
      const meeting: Meeting = [game];
      meetings.push(meeting);
      latestMeetings.set(game.pairKey, meeting);
    }
  }
  return meetings;
}
