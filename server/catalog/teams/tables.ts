import type { Generated, Selectable } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";

import type { Schema } from "../../platform/database/schema";

declare module "../../platform/database/schema" {
  interface Schema {
    /** `name` is the first name, and `otherSlugs` are the slugs of its other names. */
    conferences: { id: string; sport: Sport; name: string; otherSlugs: Generated<string[]> };
    conferenceRenames: { conferenceId: string; fromSeason: number; name: string };
    teams: {
      id: string;
      sport: Sport;
      slug: string;
      name: string;
      short: string;
      abbreviation: string;
      nickname: string | null;
      primaryColor: string | null;
      secondaryColor: string | null;
      eduDomain: string | null;
      logoUrl: string | null;
      aliases: Generated<string[]>;
      /** Whether the team is in Division I in any season. `selectSeasonTeams` gives one season's. */
      divisionOne: boolean;
    };
    /** A row applies from `fromSeason` until a later row replaces it. */
    conferenceMemberships: {
      teamId: string;
      fromSeason: number;
      /** `null` for an independent, and outside Division I. */
      conferenceId: string | null;
      /** False once the team has left Division I or dropped the sport. */
      inDivisionOne: Generated<boolean>;
    };
  }
}

export type TeamRow = Selectable<Schema["teams"]>;
