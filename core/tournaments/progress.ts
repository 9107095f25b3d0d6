import { addDays } from "../format/dates";
import { hasStarted } from "../games/gameStatus";
import { NATIONAL_STAGES, type NationalStage } from "../games/stages";
import type { BracketNode } from "../schemas/bracket";
import type { Game } from "../schemas/games";
import type { Site, TournamentSites, TournamentSummary } from "../schemas/tournament";

/** The longest wait for a round: from the selection of the field, or from the previous round. */
const MAX_BREAK_DAYS = 5;

export function listSites<Item>(tournament: {
  regionals: Item[];
  superRegionals: Item[];
  worldSeries: Item | null;
}): Item[] {
  const { regionals, superRegionals, worldSeries } = tournament;
  return [...regionals, ...superRegionals, ...(worldSeries ? [worldSeries] : [])];
}

export function listTournamentGames(tournament: TournamentSites): Game[] {
  const nodes = listSites(tournament).flatMap((site) => site.nodes);
  return [...nodes.flatMap(({ game }) => game ?? []), ...tournament.unassignedGames];
}

/** The live game, else the next to start, else the first undecided one, else the last one played. */
export function findCurrentNode(nodes: BracketNode[]): BracketNode | undefined {
  const getStart = ({ game }: BracketNode) => game?.startTime ?? game?.date ?? "";
  const requiredNodes = nodes.filter(({ necessity }) => necessity === "required");
  const undecidedNodes = requiredNodes.filter(({ winnerId }) => winnerId === null);
  const [nextScheduled] = undecidedNodes
    .filter(({ game }) => game?.status === "scheduled")
    .sort((first, second) => getStart(first).localeCompare(getStart(second)));
  return (
    undecidedNodes.find(({ game }) => game?.status === "live") ??
    nextScheduled ??
    undecidedNodes[0] ??
    requiredNodes.at(-1)
  );
}

export function findSeed(
  site: Pick<Site, "teamIds" | "seeds"> | undefined,
  teamId: string,
): number | null {
  return site?.seeds[site.teamIds.indexOf(teamId)] ?? null;
}

export function countSiteRecord({ nodes }: Site, teamId: string): { wins: number; losses: number } {
  const decidedNodes = nodes.filter((node) => node.winnerId && node.teamIds.includes(teamId));
  const wins = decidedNodes.filter((node) => node.winnerId === teamId).length;
  return { wins, losses: decidedNodes.length - wins };
}

/** The first round with an undecided site, not counting rounds before the latest that has started. */
export function findCurrentStage(tournament: TournamentSites): NationalStage | null {
  const startedStages = listTournamentGames(tournament)
    .filter(hasStarted)
    .map(({ stage }) => stage);
  const latestStage = NATIONAL_STAGES.filter((stage) => startedStages.includes(stage)).at(-1);
  const firstIndex = NATIONAL_STAGES.indexOf(latestStage ?? "regional");
  if (firstIndex === 0 && tournament.unassignedGames.length > 0) return "regional";

  const sites = listSites(tournament).filter(
    ({ stage }) => NATIONAL_STAGES.indexOf(stage) >= firstIndex,
  );
  return (sites.find(({ winnerId }) => winnerId === null) ?? sites.at(-1))?.stage ?? null;
}

export function summarizeTournament(
  tournament: TournamentSites,
): Omit<TournamentSummary, "season"> {
  const games = listTournamentGames(tournament);
  const openerDates = tournament.worldSeries?.nodes.flatMap((node) => node.openerDate ?? []) ?? [];
  const dates = [...games.map(({ date }) => date), ...openerDates].sort();
  return {
    stage: findCurrentStage(tournament),
    firstDate: dates[0] ?? null,
    lastDate: dates.at(-1) ?? null,
    liveGameCount: games.filter(({ status }) => status === "live").length,
    championId: tournament.worldSeries?.winnerId ?? null,
  };
}

export function isTournamentDate(summary: TournamentSummary, date: string): boolean {
  const { firstDate, lastDate, championId } = summary;
  if (!firstDate || !lastDate) return false;
  const endDate = addDays(lastDate, championId ? 1 : MAX_BREAK_DAYS);
  return date >= addDays(firstDate, -MAX_BREAK_DAYS) && date <= endDate;
}
