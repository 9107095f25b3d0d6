import type { Feature } from "../../platform/feature";
import { registerKeyAdminRoutes } from "./adminRoutes";
import { registerSenderRoutes } from "./senderRoutes";

export const feedKeysFeature: Feature = {
  registerRoutes: registerSenderRoutes,
  registerAdminRoutes: registerKeyAdminRoutes,
};
