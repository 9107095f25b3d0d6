import type { Conference, Team } from "@chalkline/core/schemas/teams";

/** The name of `team`'s conference, or "Independent". Undefined outside Division I. */
export function findConferenceName(team: Team, conferences: Conference[]): string | undefined {
  if (team.divisionOne && team.conferenceId === null) return "Independent";
  return conferences.find(({ id }) => id === team.conferenceId)?.name;
}
