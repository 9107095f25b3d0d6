export interface TeamMapping {
  fromId: string;
  toId: string;
}

declare module "../../platform/database/events" {
  interface Events {
    /** Team `fromId` is about to be deleted. A handler gives its rows to `toId`. */
    teamMerged: TeamMapping;
  }
}
