import { isEqual, memoize, sortBy, uniq } from "es-toolkit";

import {
  isShortenedName,
  matchPlayer,
  normalizePlayerName,
  type PlayerCandidate,
  type PlayerIdentity,
} from "@chalkline/core/players/matchPlayer";
import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { GameSource } from "@chalkline/core/games/updates/trackedGame";
import type { PlayerReference } from "@chalkline/core/schemas/feed";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { getTeamSport, type Sport } from "@chalkline/core/games/sports";

import { insertMissingRows, upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { assignIds, UNASSIGNED_ID } from "../../platform/database/ids";
import { listKnownIdentities, listLinkedPlayers, type RosterEntry } from "./playerQueries";
import { publishPlayerRenames } from "./playerRenames";

interface PlayerDraft {
  id: string;
  name: string;
  /** The name in the database, or `null` for a new player. */
  storedName: string | null;
  /** The sources that have an id for the player. */
  sourceKeys: string[];
}

export type PlayerDescription = Omit<PlayerReference, "side">;

/** A team's players in one season, as one source reports them. */
export interface Roster {
  teamId: string;
  season: number;
  sourceKey?: string;
  source?: GameSource;
  gameId?: string;
}

function getSourceKey({ source, sourceKey = "" }: Roster): string {
  return source ? buildSourceKey(source) : sourceKey;
}

type RosterDetails = Pick<RosterEntry, "number" | "position" | "classYear">;

interface RosterDraft extends PlayerCandidate<PlayerDraft>, RosterDetails {
  teamId: string;
  isAlias: boolean;
  stored: RosterDetails | null;
}

interface PlayerLink {
  source: string;
  sport: Sport;
  sourceId: string;
}

function buildLinkKey({ source, sport, sourceId }: PlayerLink): string {
  return JSON.stringify([source, sport, sourceId]);
}

function pickDetails({ number, position, classYear }: RosterDetails): RosterDetails {
  return { number, position, classYear };
}

/** Identifies the players of one batch in memory, then writes the new and changed ones. */
export class PlayerRegistry {
  private readonly players: PlayerDraft[] = [];
  private readonly playersBySourceId = new Map<string, PlayerDraft>();
  private readonly entriesByTeamId = new Map<string, RosterDraft[]>();
  private readonly newLinks: (PlayerLink & { player: PlayerDraft })[] = [];

  private readonly parseName = memoize((reportedName: string) => {
    const name = normalizePlayerName(reportedName);
    return { name, nameKey: buildSearchKey(name) };
  });

  /** Loads the players of `rosters` and those with `sourceIds`. The caller holds the teams' locks. */
  async loadPlayers(database: Database, rosters: Roster[], sourceIds: string[]): Promise<void> {
    if (rosters.length === 0) return;
    const playersById = new Map<string, PlayerDraft>();
    const getPlayer = (id: string, name: string, sourceKeys: string[]) => {
      const player =
        playersById.get(id) ?? this.addPlayer({ id, name, storedName: name, sourceKeys });
      playersById.set(id, player);
      return player;
    };

    const identities = await listKnownIdentities(database, {
      teamIds: uniq(rosters.map((roster) => roster.teamId)),
      seasons: uniq(rosters.map((roster) => roster.season)),
    });
    for (const identity of identities) {
      const player = getPlayer(identity.playerId, identity.name, identity.sourceKeys);
      // With the spread first, V8 would give each entry a hidden class of its own.
      this.getEntries(identity.teamId).push({ player, stored: pickDetails(identity), ...identity });
    }
    const sourceKeys = uniq(rosters.map(getSourceKey));
    for (const link of await listLinkedPlayers(database, sourceKeys, uniq(sourceIds))) {
      const player = getPlayer(link.playerId, link.name, []);
      player.sourceKeys.push(link.source);
      this.playersBySourceId.set(buildLinkKey(link), player);
    }
  }

  /**
   * Finds or creates the player, and puts them on `roster`. A roster's number, position and class
   * replace the stored ones; a box score's describe one game, so they only fill gaps.
   */
  registerPlayer(
    roster: Roster,
    description: PlayerDescription,
    origin: "roster" | "box",
  ): PlayerDraft {
    const { name, nameKey } = this.parseName(description.name);
    const identity = { nameKey, number: description.number || null, season: roster.season };
    const player = this.identifyPlayer(roster, identity, name, description.playerSourceId);

    const entries = this.getEntries(roster.teamId);
    let entry = entries.find(
      (other) => other.player === player && other.season === roster.season && !other.isAlias,
    );
    if (!entry) {
      entry = {
        player,
        teamId: roster.teamId,
        ...identity,
        position: null,
        classYear: null,
        isAlias: false,
        stored: null,
      };
      entries.push(entry);
    }
    for (const field of ["number", "position", "classYear"] as const) {
      const value = description[field];
      if (value && (origin === "roster" || entry[field] === null)) entry[field] = value;
    }
    if (isShortenedName(this.parseName(player.name).nameKey, nameKey)) {
      player.name = name;
      entry.nameKey = nameKey;
    }
    return player;
  }

  registerRoster(roster: Roster, descriptions: PlayerDescription[]): void {
    for (const description of descriptions) this.registerPlayer(roster, description, "roster");
  }

  registerLineup(roster: Roster, descriptions: PlayerDescription[]): { id: string }[] {
    return descriptions.map((description) => this.registerPlayer(roster, description, "box"));
  }

  /** Writes what changed, and gives the new players their ids. */
  async storePlayers(transaction: WriteTransaction): Promise<void> {
    const { database } = transaction;
    await assignIds(
      database,
      "player_ids",
      this.players.filter((player) => player.storedName === null),
    );
    const changedPlayers = this.players.filter((player) => player.name !== player.storedName);
    const playerRows = changedPlayers.map(({ id, name }) => ({
      id,
      name,
      nameKey: buildSearchKey(name),
    }));
    await upsertRows(database, "players", ["id"], playerRows);
    const renamedPlayers = changedPlayers.filter((player) => player.storedName !== null);
    await publishPlayerRenames(
      transaction,
      renamedPlayers.map((player) => player.id),
    );

    const linkRows = this.newLinks.map(({ player, ...link }) => ({
      ...link,
      playerId: player.id,
    }));
    // No team lock covers a source id, so every writer inserts them in the same order.
    await insertMissingRows(
      database,
      "playerSourceIds",
      sortBy(linkRows, ["source", "sport", "sourceId"]),
    );

    const entryRows = [...this.entriesByTeamId.values()]
      .flat()
      .filter((entry) => !isEqual(entry.stored, pickDetails(entry)))
      .map((entry) => ({
        playerId: entry.player.id,
        season: entry.season,
        teamId: entry.teamId,
        ...pickDetails(entry),
      }));
    await upsertRows(database, "rosterEntries", ["playerId", "season", "teamId"], entryRows);
    for (const row of entryRows)
      transaction.publish(`team:${row.teamId}`, `player:${row.playerId}`);
  }

  private identifyPlayer(
    roster: Roster,
    identity: PlayerIdentity,
    name: string,
    sourceId: string | undefined,
  ): PlayerDraft {
    const { teamId } = roster;
    const sourceKey = getSourceKey(roster);
    const entries = this.getEntries(teamId);
    const findOrCreatePlayer = (candidates: RosterDraft[]) =>
      matchPlayer(candidates, identity) ??
      this.addPlayer({ id: UNASSIGNED_ID, name, storedName: null, sourceKeys: [] });
    if (sourceId === undefined) return findOrCreatePlayer(entries);

    const link = { source: sourceKey, sport: getTeamSport(teamId), sourceId };
    const linkedPlayer = this.playersBySourceId.get(buildLinkKey(link));
    if (linkedPlayer) return linkedPlayer;

    // Two ids in one season are two players, but some sources issue new ids every season.
    const linkedTeammates = new Set(
      entries
        .filter(
          (entry) =>
            entry.season === identity.season && entry.player.sourceKeys.includes(sourceKey),
        )
        .map((entry) => entry.player),
    );
    const player = findOrCreatePlayer(
      entries.filter((entry) => !linkedTeammates.has(entry.player)),
    );
    player.sourceKeys.push(sourceKey);
    this.playersBySourceId.set(buildLinkKey(link), player);
    this.newLinks.push({ player, ...link });
    return player;
  }

  private addPlayer(player: PlayerDraft): PlayerDraft {
    this.players.push(player);
    return player;
  }

  private getEntries(teamId: string): RosterDraft[] {
    const entries = this.entriesByTeamId.get(teamId) ?? [];
    this.entriesByTeamId.set(teamId, entries);
    return entries;
  }
}
