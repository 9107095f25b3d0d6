import type { Generated, Selectable } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";

import type { Schema } from "../../platform/database/schema";

declare module "../../platform/database/schema" {
  interface Schema {
    conferences: { id: string; sport: Sport; name: string };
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
      divisionOne: boolean;
    };
    /** A row holds from `fromSeason` until a later row replaces it. `conferenceId` null is independent. */
    conferenceMemberships: { teamId: string; fromSeason: number; conferenceId: string | null };
  }
}

export type TeamRow = Selectable<Schema["teams"]>;
