import { isUndefined, omitBy } from "es-toolkit";

import { formatStage, isNationalStage } from "../games/stages";
import type { Game } from "../schemas/games";
import type { Sides, Stakes } from "../schemas/stakes";
import { groupGames, isAmongTeams } from "../seasons/gameGroups";
import { findWinnerId, listUsableGames, type BracketGame } from "./bracketGames";
import { findTitleGame, listTitleClinchingIds } from "./conferenceChampion";
import { findNextMatchup, getMatchup } from "./formats";
import { formatConferenceTournamentName } from "./names";
import type { SlotState } from "./playBracket";
import { listSites } from "./progress";
import type { ResolvedSite } from "./resolvedSite";
import type { ResolvedTournament } from "./resolveTournament";
import { buildNodeId } from "./siteIds";

/** The fields of a `Game` that the tournaments decide. */
export type Placement = Pick<Game, "bracketNodeId" | "stakes">;

type Consequences = Omit<Stakes, "event">;

function getSides({ homeId, awayId }: BracketGame, teamIds: (string | null)[]): Sides | undefined {
  if (teamIds.includes(homeId)) return teamIds.includes(awayId) ? "both" : "home";
  return teamIds.includes(awayId) ? "away" : undefined;
}

/** The winner's next opponent, unless a round after this one decides it. */
function findNextOpponentId({ format, slots }: ResolvedSite, { matchup }: SlotState) {
  const next = findNextMatchup(format, matchup, "winner");
  if (!next || matchup.slots.length > 1) return undefined;
  const opponentIndex = next.sources.findIndex((source) => {
    if (source.kind === "entrant" || source.slot === matchup.slots[0]) return false;
    return getMatchup(format, source.slot).round <= matchup.round;
  });
  return slots.find((state) => state.matchup === next)?.teamIds[opponentIndex] ?? undefined;
}

function findConsequences(site: ResolvedSite, state: SlotState, game: BracketGame): Consequences {
  const { matchup, necessity, teamIds, clinchingIds } = state;
  if (necessity !== "required") return { necessity };

  const winnerId = findWinnerId(game);
  const decidesSite = matchup.path === "final" && clinchingIds.some((id) => id === winnerId);
  const isOverruled = winnerId !== (decidesSite ? site.winnerId : state.winnerId);
  if (winnerId && isOverruled) return {};

  const clinching = matchup.prize && getSides(game, clinchingIds);
  const endangeredIds = teamIds.filter((teamId) => clinchingIds.some((id) => id !== teamId));
  const loserPlaysOn = findNextMatchup(site.format, matchup, "loser") !== undefined;
  const consequences = {
    prize: clinching && matchup.prize,
    clinching,
    facingElimination: loserPlaysOn ? undefined : getSides(game, endangeredIds),
    opponentId: findNextOpponentId(site, state),
  };
  return omitBy(consequences, isUndefined);
}

function placeNationalGame(game: BracketGame, sites: ResolvedSite[]): Placement {
  const site = sites.find(
    ({ stage, teamIds }) => stage === game.stage && isAmongTeams(game, teamIds),
  );
  const state = site?.slots.find((slot) => slot.game?.id === game.id);
  const event = site?.name ?? formatStage(game.stage) ?? "";
  if (!site || !state) return { bracketNodeId: null, stakes: { event } };
  return {
    bracketNodeId: state.necessity === "not_needed" ? null : buildNodeId(site.id, state.slot),
    stakes: { event, ...findConsequences(site, state, game) },
  };
}

/** Only the latest final and the game after it can be for the title. */
function findConferenceConsequences(allGames: BracketGame[], bidIds: string[]) {
  const games = listUsableGames(allGames);
  const lastFinalIndex = games.map(({ status }) => status).lastIndexOf("final");
  const candidateCount = findTitleGame(games, bidIds) ? 1 : 2;
  const consequences = new Map<BracketGame, Consequences>();
  if (lastFinalIndex === -1) return consequences;
  for (const game of games.slice(lastFinalIndex, lastFinalIndex + candidateCount)) {
    const clinching = getSides(game, listTitleClinchingIds(game, games, bidIds));
    if (clinching) consequences.set(game, { prize: "conference_title", clinching });
  }
  return consequences;
}

/** Maps the id of each tournament game of a season to its node and its stakes. */
export function placeGames(
  seasonGames: BracketGame[],
  tournament: ResolvedTournament,
  getConferenceName: (teamId: string) => string | undefined,
): Map<string, Placement> {
  const placements = new Map<string, Placement>();
  const sites = listSites(tournament);
  for (const game of seasonGames.filter(({ stage }) => isNationalStage(stage)))
    placements.set(game.id, placeNationalGame(game, sites));

  const conferenceGames = seasonGames.filter(({ stage }) => stage === "conference_tournament");
  for (const games of groupGames(conferenceGames, ({ homeId }) => getConferenceName(homeId))) {
    const conferenceName = getConferenceName(games[0].homeId);
    const event = formatConferenceTournamentName(conferenceName);
    const bidIds = tournament.fieldTeamIds?.filter(
      (id) => getConferenceName(id) === conferenceName,
    );
    const consequences = findConferenceConsequences(games, bidIds ?? []);
    for (const game of games)
      placements.set(game.id, {
        bracketNodeId: null,
        stakes: { event, ...consequences.get(game) },
      });
  }
  return placements;
}
