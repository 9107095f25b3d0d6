import { compact } from "es-toolkit";

import { getStatLabel, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { hasMissingGames } from "@chalkline/core/leaders/coverage";
import {
  findDefaultSeason,
  findMainLine,
  getPrimaryCategory,
} from "@chalkline/core/stats/playerRole";
import { listHeadlineKeys } from "@chalkline/core/stats/headlineKeys";
import { formatFigure } from "@chalkline/core/stats/seasonFigures";

import { loadTeamTotals } from "../../derived/stats/queries";
import type { DataContext } from "../../platform/context";
import { createNotFoundError } from "../../platform/http/errors";
import { findMergeTargetId, findSeasons, selectRosterPlayers } from "../players/queries";
import { loadTeam } from "../teams/teamDirectory";
import { getTeamLook } from "./teamPreview";
import type { LinkPreview } from "./types";

export async function loadPlayerPreview(
  { database }: DataContext,
  requestedId: string,
  requestedSeason?: number,
): Promise<LinkPreview> {
  const playerId = (await findMergeTargetId(database, requestedId)) ?? requestedId;
  const seasons = await findSeasons(database, playerId);
  const stats =
    findMainLine(seasons, requestedSeason) ?? findMainLine(seasons, findDefaultSeason(seasons));
  if (!stats) throw createNotFoundError("player");

  const { season, teamId } = stats;
  const sport = getTeamSport(teamId);
  const [player, team, { coverage }] = await Promise.all([
    selectRosterPlayers(database)
      .where((builder) => builder.and({ playerId, season, teamId }))
      .executeTakeFirstOrThrow(() => createNotFoundError("player")),
    loadTeam(database, { sport, season }, teamId),
    loadTeamTotals(database, { sport, season }, teamId),
  ]);
  const category = getPrimaryCategory(player.position, stats);
  const figures = (stats[category].G > 0 ? listHeadlineKeys(stats[category], category) : [])
    .map((key) => ({
      label: getStatLabel(key, sport),
      value: formatFigure(stats[category], key, hasMissingGames(coverage, category)),
    }))
    .filter(({ value }) => value !== MISSING_FIGURE);
  const statLine = figures.map(({ label, value }) => `${value} ${label}`).join(", ");
  const rosterDetails = compact([
    player.number && `#${player.number}`,
    player.position,
    player.classYear,
  ]);

  return {
    title: `${player.name}, ${team.short} ${SPORT_LABELS[sport]}`,
    description: compact([
      statLine && `${season}: ${statLine}.`,
      statLine.includes("*") && "*Some games are missing.",
      `Stats and game log for ${player.name} of ${team.short} ${sport}.`,
    ]).join(" "),
    card: {
      kind: "profile",
      caption: `${season} ${SPORT_LABELS[sport]}`,
      team: getTeamLook(team),
      title: player.name,
      subtitle: [team.short, ...rosterDetails].join(" · "),
      figures,
    },
  };
}
