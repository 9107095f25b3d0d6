import type { Side } from "../../schemas/games";
import { buildSearchKey } from "../../search/searchKey";
import type { BoxLine, Player, ReportedGame, RosterEntry } from "../types";
import { BEST_SCORE } from "./compareNames";
import { buildNameIndex, findBestMatches, findLooseMatches, type NameIndex } from "./nameIndex";
import { listNameReadings, type NameReading } from "./nameReadings";

/** The type of line that a name's context implies. A fielder may have any. */
type Role = BoxLine["type"];

/** A loose match compares a name with every player of the box score. Real games need far fewer. */
const MAX_LOOSE_COMPARISON_COUNT = 4000;

export interface PlayerLine {
  player: Player;
  line: BoxLine;
}

/** One side's players. It ties the names in plays to them. */
export class TeamPlayers {
  /** The side's reported lines, in the source's order. */
  readonly lines: PlayerLine[];
  private readonly playersByKey = new Map<string, Player>();
  private readonly unmatchedPlayers = new Map<string, Player>();
  private readonly candidatesByName = new Map<string, Player[]>();
  private readonly boxIndex: NameIndex;
  private readonly roster: RosterEntry[];
  private readonly side: Side;
  private rosterIndex?: NameIndex;
  private remainingLooseLookups: number;

  constructor({ box, roster = [] }: ReportedGame, side: Side) {
    this.side = side;
    this.roster = roster.filter((entry) => entry.side === side);
    this.lines = box
      .filter((line) => line.side === side)
      .map((line) => ({ player: this.getPlayer(line), line }));
    this.boxIndex = buildNameIndex(this.playersByKey.values());
    this.remainingLooseLookups = MAX_LOOSE_COMPARISON_COUNT / this.playersByKey.size;
  }

  /** Returns the player of a box line or a roster entry. */
  getPlayer({ playerId, side, name }: RosterEntry): Player {
    const key = playerId ?? name;
    const player = this.playersByKey.get(key) ?? { playerId, side, name };
    this.playersByKey.set(key, player);
    return player;
  }

  /** Returns the one player whom `name` can mean, or else a player without an id. */
  resolveName(name: string, role: Role): Player {
    let candidates = this.listCandidates(name);
    if (candidates.length > 1 && role !== "field") {
      candidates = candidates.filter((player) => this.canHaveRole(player, role));
    }
    return (candidates.length === 1 && candidates[0]) || this.getUnmatchedPlayer(name);
  }

  /** Whether `name` fits one of the side's players, or was resolved for this side before. */
  hasName(name: string): boolean {
    return this.listCandidates(name).length > 0 || this.unmatchedPlayers.has(buildSearchKey(name));
  }

  /** Whether `player` stands for a name that fits no known player, or several. */
  isUnmatched(player: Player): boolean {
    return this.playersByKey.get(player.playerId ?? player.name) !== player;
  }

  private canHaveRole(player: Player, role: Role): boolean {
    return this.lines.some((entry) => entry.player === player && entry.line.type === role);
  }

  private listCandidates(name: string): Player[] {
    const cachedCandidates = this.candidatesByName.get(name);
    if (cachedCandidates) return cachedCandidates;

    const readings = listNameReadings(name);
    let matches = findBestMatches(this.boxIndex, readings);
    if (matches.score < BEST_SCORE) {
      this.rosterIndex ??= buildNameIndex(this.roster, (entry) => this.getPlayer(entry));
      const rosterMatches = findBestMatches(this.rosterIndex, readings);
      if (rosterMatches.score > matches.score) matches = rosterMatches;
    }
    const candidates = matches.score ? matches.players : this.listLooseCandidates(readings);
    this.candidatesByName.set(name, candidates);
    return candidates;
  }

  private listLooseCandidates(readings: NameReading[]): Player[] {
    this.remainingLooseLookups--;
    return this.remainingLooseLookups >= 0 ? findLooseMatches(this.boxIndex, readings) : [];
  }

  private getUnmatchedPlayer(name: string): Player {
    const key = buildSearchKey(name);
    const player = this.unmatchedPlayers.get(key) ?? { playerId: null, side: this.side, name };
    this.unmatchedPlayers.set(key, player);
    return player;
  }
}

export type GamePlayers = Record<Side, TeamPlayers>;
