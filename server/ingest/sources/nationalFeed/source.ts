import type { DataContext } from "../../../platform/context";
import type { GameSource } from "../../games/gameChange";
import type { NcaaApiClient } from "./client";

export const NATIONAL_SOURCE: GameSource = { name: "ncaa-api", kind: "pulled" };

export interface PullContext extends DataContext {
  client: NcaaApiClient;
  /** Tells the operator of data that was not read or not stored. */
  reportProblem: (message: string) => void | Promise<void>;
}
