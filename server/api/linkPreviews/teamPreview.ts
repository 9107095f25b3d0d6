import { compact, pick } from "es-toolkit";

import { formatRank } from "@chalkline/core/format/statFormat";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { Team } from "@chalkline/core/schemas/teams";

import { resolveSeason } from "../../catalog/seasons/seasons";
import { listSeasonConferences } from "../../catalog/teams/conferences";
import { findTeamStanding } from "../../derived/standings/queries";
import { findMappedTeamId } from "../../ingest/corrections/mappedTeams";
import type { DataContext } from "../../platform/context";
import { loadTeam } from "../teams/teamDirectory";
import type { LinkPreview, TeamLook } from "./types";

export function getTeamLook(team: Team): TeamLook {
  return pick(team, ["abbreviation", "primaryColor", "logoUrl"]);
}

export async function loadTeamPreview(
  context: DataContext,
  requestedId: string,
  season?: number,
): Promise<LinkPreview> {
  const { database } = context;
  const teamId = (await findMappedTeamId(context, requestedId)) ?? requestedId;
  const scope = await resolveSeason(context, { sport: getTeamSport(teamId), season });
  const team = await loadTeam(database, scope, teamId);
  const [standing, conferences] = await Promise.all([
    findTeamStanding(database, scope, team),
    listSeasonConferences(database, scope),
  ]);
  const conferenceName = conferences.find(({ id }) => id === team.conferenceId)?.name;
  const [record, conferenceRecord] = [team.record, getConferenceRecord(standing)].map(
    (counts) => hasPlayed(counts) && formatRecord(counts),
  );
  const summary = compact([
    record && `${record} overall`,
    conferenceRecord && `${conferenceRecord} in ${conferenceName ?? "conference"} play`,
    team.pollRank && `No. ${team.pollRank} in the poll`,
  ]).join(", ");

  return {
    title: `${team.short} ${SPORT_LABELS[team.sport]}`,
    description: compact([
      summary,
      `The ${scope.season} schedule, scores, roster and stats of ${team.short} ${team.sport}.`,
    ]).join(". "),
    card: {
      kind: "profile",
      caption: `${scope.season} ${SPORT_LABELS[team.sport]}`,
      team: getTeamLook(team),
      title: team.short,
      subtitle: compact([team.nickname, conferenceName]).join(" · "),
      figures: compact([
        record && { label: "Overall", value: record },
        conferenceRecord && { label: "Conference", value: conferenceRecord },
        team.pollRank && { label: "Poll", value: formatRank(team.pollRank) },
        team.powerRank && { label: "Power Index", value: formatRank(team.powerRank) },
      ]),
    },
  };
}
