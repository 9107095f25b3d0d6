import type { TeamMapping } from "../../catalog/teams/events";

declare module "../../platform/database/events" {
  interface Events {
    /** Team `fromId` exists again. A handler gives back what it moved on `teamMerged`. */
    teamMappingUndone: TeamMapping;
  }
}
