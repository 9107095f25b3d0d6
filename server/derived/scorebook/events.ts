export interface ScorebookChange {
  gameIds: string[];
}

declare module "../../platform/database/events" {
  interface Events {
    /** A job has stored the scorebooks of these finals, which no `gamesChanged` announces. */
    scorebooksChanged: ScorebookChange;
  }
}
