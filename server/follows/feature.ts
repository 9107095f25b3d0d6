import type { Feature } from "../feature";
import { registerFollowRoutes } from "./routes";

export const followsFeature: Feature = { registerRoutes: registerFollowRoutes };
