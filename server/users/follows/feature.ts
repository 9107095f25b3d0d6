import type { Feature } from "../../platform/feature";
import { registerFollowRoutes } from "./routes";

export const followsFeature: Feature = { registerRoutes: registerFollowRoutes };
