import { addDays } from "../format/dates";
import type { Bracket, BracketNode } from "../schemas/bracket";
import type { Game } from "../schemas/games";

/** A series without a champion counts as over this many days after its latest known game. */
const MAX_BREAK_DAYS = 5;

export function listBracketGames(bracket: Bracket | undefined): Game[] {
  return bracket?.nodes.flatMap((node) => node.game ?? []) ?? [];
}

/** The live game, else the next to start, else the last one played. */
export function findCurrentNode(nodes: BracketNode[]): BracketNode | undefined {
  const getStart = ({ game }: BracketNode) => game?.startTime ?? game?.date ?? "";
  const [nextScheduled] = nodes
    .filter(({ game }) => game?.status === "scheduled")
    .sort((first, second) => getStart(first).localeCompare(getStart(second)));
  const requiredNodes = nodes.filter(({ necessity }) => necessity === "required");
  return (
    nodes.find(({ game }) => game?.status === "live") ??
    nextScheduled ??
    requiredNodes.find(({ game }) => game?.status !== "final") ??
    requiredNodes.at(-1)
  );
}

export function isSeriesDate({ nodes, championId }: Bracket, date: string): boolean {
  const dates = nodes.flatMap((node) => node.game?.date ?? node.openerDate ?? []).sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstDate || !lastDate) return false;
  return date >= firstDate && date <= addDays(lastDate, championId ? 1 : MAX_BREAK_DAYS);
}
