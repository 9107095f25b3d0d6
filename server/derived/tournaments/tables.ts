export interface CampusCity {
  /** A team's slug, in either sport. */
  slug: string;
  city: string;
}

declare module "../../platform/database/schema" {
  interface Schema {
    campusCities: CampusCity;
  }
}
