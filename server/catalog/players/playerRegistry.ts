import { memoize, sortBy, uniq } from "es-toolkit";

import { getTeamSport } from "@chalkline/core/games/sports";
import { chooseName, type StatedName } from "@chalkline/core/players/chooseName";
import { matchPlayers } from "@chalkline/core/players/matchPlayers";
import { PlayerIndex, type PlayerIdentity } from "@chalkline/core/players/playerIndex";
import { normalizePlayerName } from "@chalkline/core/players/playerName";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

import { UNASSIGNED_ID } from "../../platform/database/ids";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import {
  addEntry,
  buildPlayerSourceKey,
  findEntry,
  isOpponentRoster,
  mayChangePlayer,
  updateDetails,
  type ListKind,
  type PlayerDescription,
  type PlayerDraft,
  type Roster,
} from "./playerDrafts";
import { listKnownIdentities, listLinkedPlayers } from "./playerQueries";
import { scheduleRosterChecks } from "./rosterChecks";
import { storePlayerDrafts } from "./storePlayerDrafts";
import type { PlayerLink } from "./tables";

export type { PlayerDescription, Roster };

/** One row of a roster or lineup. */
interface PlayerReport extends PlayerIdentity, StatedName {
  roster: Roster;
  kind: ListKind;
  description: PlayerDescription;
  link: PlayerLink | undefined;
}

function buildLinkKey({ source, sport, sourceId }: PlayerLink): string {
  return `${source}\0${sport}\0${sourceId}`;
}

/** Two ids in one season are two players, but some sources issue new ids every season. */
function hasOtherSourceId(player: PlayerDraft, { link, roster }: PlayerReport): boolean {
  return Boolean(link && player.sourceKeys.includes(link.source) && findEntry(player, roster));
}

/** Identifies the players of one batch in memory, then writes the new and changed ones. */
export class PlayerRegistry {
  private readonly players: PlayerDraft[] = [];
  private readonly playersByLink = new Map<string, PlayerDraft>();
  private readonly teamIdsToCheck = new Set<string>();
  private readonly getIndex = memoize<(teamId: string) => PlayerIndex<PlayerDraft>>(
    () => new PlayerIndex(),
  );
  private readonly normalizeName = memoize(normalizePlayerName);
  private readonly getNameKey = memoize(buildSearchKey);

  /** Loads the players of `rosters` and those with `sourceIds`. The caller holds the teams' locks. */
  async loadPlayers(database: Database, rosters: Roster[], sourceIds: string[]): Promise<void> {
    if (rosters.length === 0) return;
    const playersById = new Map<string, PlayerDraft>();
    const getPlayer = (row: StatedName & { playerId: string }) => {
      const player = playersById.get(row.playerId) ?? this.addPlayer(row.playerId, row);
      playersById.set(row.playerId, player);
      return player;
    };

    const identities = await listKnownIdentities(database, {
      teamIds: uniq(rosters.map((roster) => roster.teamId)),
      seasons: uniq(rosters.map((roster) => roster.season)),
    });
    for (const row of identities) {
      const { teamId, season, nameKey, number, isAlias } = row;
      const player = getPlayer(row);
      player.sourceKeys = row.sourceKeys;
      player.latestTeamId = row.latestTeamId;
      const name = isAlias ? nameKey : row.name;
      this.getIndex(teamId).addCandidate({ player, name, nameKey, number, season, isAlias });
      if (isAlias) continue;
      const { position, classYear, onlyGameId, onlyKeyId } = row;
      const details = { number, position, classYear, onlyGameId, onlyKeyId };
      player.entries.push({ teamId, season, ...details, stored: row });
    }
    const sourceKeys = uniq(rosters.map(buildPlayerSourceKey));
    for (const row of await listLinkedPlayers(database, sourceKeys, uniq(sourceIds))) {
      const player = getPlayer(row);
      player.sourceKeys.push(row.source);
      this.playersByLink.set(buildLinkKey(row), player);
    }
  }

  /** Finds or creates each player, and puts them on `roster` with the described details. */
  registerRoster(roster: Roster, descriptions: PlayerDescription[]): void {
    this.registerList(roster, descriptions, "roster");
  }

  /** Finds or creates the player of each of one side's batting, pitching or fielding lines. */
  registerLineup(roster: Roster, descriptions: PlayerDescription[]): { id: string }[] {
    return this.registerList(roster, descriptions, "lineup");
  }

  /** Counts the players on `roster` whom only its source's feed key has listed. */
  countKeyPlayers(roster: Roster): number {
    const entries = this.players.flatMap((player) => findEntry(player, roster) ?? []);
    return entries.filter((entry) => entry.onlyKeyId === roster.source.keyId).length;
  }

  /** Writes what changed, and gives the new players their ids. */
  async storePlayers(transaction: WriteTransaction): Promise<void> {
    await storePlayerDrafts(transaction, this.players);
    await scheduleRosterChecks(transaction, [...this.teamIdsToCheck]);
  }

  /** Takes exact matches first and then the longest names, so that the list's order does not matter. */
  private registerList(
    roster: Roster,
    descriptions: PlayerDescription[],
    kind: ListKind,
  ): PlayerDraft[] {
    const players: PlayerDraft[] = [];
    const listedPlayers = new Set<PlayerDraft>();
    const assignPlayer = (index: number, report: PlayerReport, player: PlayerDraft) => {
      players[index] = player;
      listedPlayers.add(player);
      this.linkPlayer(player, report);
      this.updatePlayer(player, report);
    };

    const unmatchedRows: { index: number; report: PlayerReport }[] = [];
    this.buildReports(roster, descriptions, kind).forEach((report, index) => {
      const player = this.findExactMatch(report);
      if (player) assignPlayer(index, report, player);
      else unmatchedRows.push({ index, report });
    });
    for (const { index, report } of sortBy(unmatchedRows, [(row) => -row.report.nameKey.length])) {
      const player =
        this.findExactMatch(report) ??
        this.findInexactMatch(report, listedPlayers) ??
        this.addPlayer(UNASSIGNED_ID, report);
      assignPlayer(index, report, player);
    }
    return players;
  }

  private buildReports(
    roster: Roster,
    descriptions: PlayerDescription[],
    kind: ListKind,
  ): PlayerReport[] {
    const source = buildPlayerSourceKey(roster);
    const sport = getTeamSport(roster.teamId);
    return descriptions.map((description) => {
      const name = this.normalizeName(description.name);
      const sourceId = description.playerSourceId;
      return {
        name,
        nameKey: this.getNameKey(name),
        nameOrigin: isOpponentRoster(roster) ? "opponent" : "source",
        number: description.number || null,
        season: roster.season,
        roster,
        kind,
        description,
        link: sourceId === undefined ? undefined : { source, sport, sourceId },
      };
    });
  }

  private findExactMatch(report: PlayerReport): PlayerDraft | undefined {
    return (
      (report.link && this.playersByLink.get(buildLinkKey(report.link))) ??
      this.getIndex(report.roster.teamId)
        .listExactMatches(report)
        .find((player) => !hasOtherSourceId(player, report))
    );
  }

  /** A lineup has one spelling of each player. A roster may repeat a player under a shorter name. */
  private findInexactMatch(
    report: PlayerReport,
    listedPlayers: Set<PlayerDraft>,
  ): PlayerDraft | undefined {
    const { teamId } = report.roster;
    const matches = matchPlayers(this.getIndex(teamId), report, (player, relation) => {
      const mayRepeat = report.kind === "roster" && relation !== "similar";
      return (mayRepeat || !listedPlayers.has(player)) && !hasOtherSourceId(player, report);
    });
    if (matches.length <= 1) return matches[0];
    this.teamIdsToCheck.add(teamId);
    return undefined;
  }

  private addPlayer(id: string, { name, nameOrigin }: StatedName): PlayerDraft {
    const stored = id === UNASSIGNED_ID ? null : { name, nameOrigin };
    const player = {
      id,
      name,
      nameOrigin,
      stored,
      sourceKeys: [],
      latestTeamId: null,
      newLinks: [],
      entries: [],
    };
    this.players.push(player);
    return player;
  }

  private linkPlayer(player: PlayerDraft, { link }: PlayerReport): void {
    if (!link || this.playersByLink.has(buildLinkKey(link))) return;
    this.playersByLink.set(buildLinkKey(link), player);
    player.sourceKeys.push(link.source);
    player.newLinks.push(link);
  }

  private updatePlayer(player: PlayerDraft, report: PlayerReport): void {
    const { roster } = report;
    const knownEntry = findEntry(player, roster);
    const entry = knownEntry ?? addEntry(player, roster);
    const [previousName, previousNumber] = [player.name, entry.number];
    const mayChange = mayChangePlayer(roster, player);

    if (entry.onlyGameId !== roster.gameId) entry.onlyGameId = null;
    if (entry.onlyKeyId !== roster.source.keyId) entry.onlyKeyId = null;
    if (mayChange || !knownEntry) updateDetails(entry, report.description, report.kind);
    if (mayChange) {
      const { name, nameOrigin } = chooseName(player, report);
      player.name = name;
      player.nameOrigin = nameOrigin;
    }
    if (knownEntry && player.name === previousName && entry.number === previousNumber) return;
    this.reindexPlayer(player, roster.teamId);
    if (knownEntry) this.teamIdsToCheck.add(roster.teamId);
  }

  private reindexPlayer(player: PlayerDraft, teamId: string): void {
    const index = this.getIndex(teamId);
    for (const candidate of index.listPlayerCandidates(player)) {
      if (!candidate.isAlias) index.removeCandidate(candidate);
    }
    const { name } = player;
    const nameKey = this.getNameKey(name);
    for (const { number, season } of player.entries.filter((entry) => entry.teamId === teamId)) {
      index.addCandidate({ player, name, nameKey, number, season, isAlias: false });
    }
  }
}
