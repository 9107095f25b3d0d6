import type { GameSource } from "@chalkline/core/games/updates/trackedGame";
import type { StatedName } from "@chalkline/core/players/chooseName";
import { chooseNumberSpelling, isSameNumber } from "@chalkline/core/players/uniformNumbers";
import type { PlayerReference } from "@chalkline/core/schemas/feed";

import type { PlayerLink, RosterEntry } from "./tables";

export type PlayerDescription = Omit<PlayerReference, "side">;

/** A team's players in one season, as one source reports them. */
export interface Roster {
  teamId: string;
  season: number;
  source: GameSource;
  /** The game whose update lists the players. */
  gameId?: string;
}

/** A roster describes a season, and a lineup is one side's batters, pitchers or fielders in a game. */
export type ListKind = "roster" | "lineup";

export type RosterDetails = Pick<
  RosterEntry,
  "number" | "position" | "classYear" | "onlyGameId" | "onlyKeyId"
>;

export interface EntryDraft extends RosterDetails {
  teamId: string;
  season: number;
  /** The details in the database, or `null` for a new entry. */
  stored: RosterDetails | null;
}

export interface PlayerDraft extends StatedName {
  id: string;
  /** The name in the database, or `null` for a new player. */
  stored: StatedName | null;
  /** The sources that have an id for the player. */
  sourceKeys: string[];
  /** The team of the latest stored roster entry, if a loaded roster has the player. */
  latestTeamId: string | null;
  newLinks: PlayerLink[];
  /** The entries on the loaded rosters. */
  entries: EntryDraft[];
}

/**
 * The namespace of the player ids in `roster`. A team's feed key has one for each team that it
 * reports, so that none of its ids can lead from its own roster to another team's player.
 */
export function buildPlayerSourceKey({ source, teamId }: Roster): string {
  return source.teamId
    ? `team:${source.teamId}:${teamId}:${source.name}`
    : `${source.kind}:${source.name}`;
}

/** Whether another team's feed key reports `roster`. */
export function isOpponentRoster({ source, teamId }: Roster): boolean {
  return Boolean(source.teamId) && source.teamId !== teamId;
}

/** A roster's details replace the stored ones. A lineup's describe one game, so they only fill gaps. */
export function updateDetails(
  entry: EntryDraft,
  description: PlayerDescription,
  kind: ListKind,
): void {
  const previousNumber = entry.number;
  for (const field of ["number", "position", "classYear"] as const) {
    const value = description[field];
    if (value && (kind === "roster" || entry[field] === null)) entry[field] = value;
  }
  if (previousNumber && description.number && isSameNumber(previousNumber, description.number)) {
    entry.number = chooseNumberSpelling(previousNumber, description.number);
  }
}

/** A team's feed key may change its own players, but not an opponent's or those who have left it. */
export function mayChangePlayer(roster: Roster, player: PlayerDraft): boolean {
  if (isOpponentRoster(roster)) return player.stored === null && player.nameOrigin === "opponent";
  return !roster.source.teamId || (player.latestTeamId ?? roster.teamId) === roster.teamId;
}

export function findEntry(player: PlayerDraft, { teamId, season }: Roster): EntryDraft | undefined {
  return player.entries.find((entry) => entry.teamId === teamId && entry.season === season);
}

export function addEntry(
  player: PlayerDraft,
  { teamId, season, source, gameId }: Roster,
): EntryDraft {
  const onlyGameId = source.kind === "import" ? null : (gameId ?? null);
  const entry = {
    teamId,
    season,
    number: null,
    position: null,
    classYear: null,
    onlyGameId,
    onlyKeyId: source.keyId ?? null,
    stored: null,
  };
  player.entries.push(entry);
  return entry;
}
