import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/events" {
  interface Events {
    bracketOpenersChanged: SportSeason;
  }
}
