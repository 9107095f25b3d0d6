import type { Feature } from "../../platform/feature";
import { registerNewsAdminRoutes } from "./adminRoutes";
import { registerNewsRoutes } from "./routes";

export const newsFeature: Feature = {
  registerRoutes: registerNewsRoutes,
  registerAdminRoutes: registerNewsAdminRoutes,
};
