import type { JSONColumnType, Selectable } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";

import type { Schema } from "../../platform/database/schema";

/** The NCAA does not print ties. */
export interface WinsAndLosses {
  wins: number;
  losses: number;
}

declare module "../../platform/database/schema" {
  interface Schema {
    /** The NCAA's latest RPI table of a season. All rows of one table share `throughDate`. */
    publishedRecords: {
      sport: Sport;
      season: number;
      teamId: string;
      /** The table counts the games up to and including this date. */
      throughDate: string;
      rpiRank: number;
      /** The overall record is `divisionOne` plus `nonDivisionOne`. */
      divisionOne: JSONColumnType<WinsAndLosses>;
      nonDivisionOne: JSONColumnType<WinsAndLosses>;
      /** `divisionOne` by site. Each is `null` where the table lacks the column. */
      road: JSONColumnType<WinsAndLosses | null>;
      neutral: JSONColumnType<WinsAndLosses | null>;
      home: JSONColumnType<WinsAndLosses | null>;
    };
    /** The national scoreboard's rows that give no result, and so may explain a differing record. */
    incompleteRows: {
      sourceId: string;
      sport: Sport;
      season: number;
      date: string;
      /** "opponent" is a row against "TBA". "score" is a final with no score, or 0-0. */
      missing: "opponent" | "score";
      /** `null` for "TBA", and for a team outside the directory. */
      homeId: string | null;
      awayId: string | null;
      /** The game that the row describes. `null` if the opponent is missing. */
      gameId: string | null;
    };
  }
}

export type PublishedRecord = Selectable<Schema["publishedRecords"]>;
export type IncompleteRow = Selectable<Schema["incompleteRows"]>;
