import type { RpiTeam } from "../schemas/rpi";
import type { Conference, Team } from "../schemas/teams";

/** About where the last at-large teams of the national tournament rank. */
export const CONTENDER_RANK = 50;

export interface ConferenceRpi extends Conference {
  averageRpi: number;
  teamCount: number;
  /** The members ranked `CONTENDER_RANK` or better. */
  contenderCount: number;
}

/** The conferences with a member in `rows`, by their members' average RPI. */
export function rankConferences(
  rows: RpiTeam[],
  conferences: Conference[],
  getTeam: (teamId: string) => Pick<Team, "conferenceId">,
): ConferenceRpi[] {
  return conferences
    .flatMap((conference) => {
      const members = rows.filter(({ teamId }) => getTeam(teamId).conferenceId === conference.id);
      if (members.length === 0) return [];
      return {
        ...conference,
        averageRpi: members.reduce((sum, { rpi }) => sum + rpi, 0) / members.length,
        teamCount: members.length,
        contenderCount: members.filter(({ rank }) => rank <= CONTENDER_RANK).length,
      };
    })
    .sort((first, second) => second.averageRpi - first.averageRpi);
}
