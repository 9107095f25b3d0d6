import type { Conference, Team } from "@chalkline/core/schemas/teams";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";

import { findConferenceName } from "@/utils/conferenceName";
import { joinDetails } from "@/utils/joinDetails";

/** "Baseball · SEC · 53-15" */
export function describeTeam(team: Team, conferences: Conference[]): string {
  return joinDetails(
    SPORT_LABELS[team.sport],
    findConferenceName(team, conferences),
    hasPlayed(team.record) && formatRecord(team.record),
  );
}
