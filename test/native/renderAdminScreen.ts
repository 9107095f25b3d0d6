import { signedIn } from "@/slices/session";

import { createFakeApi } from "../support/fakeApi";
import { renderScreen } from "./renderScreen";

const ADMIN = { id: "admin-1", email: "admin@chalkline.test", role: "admin", theme: "system" };

/** Renders `Component` for a signed-in admin. `responses` maps routes such as "GET /admin/feeds" to replies. */
export function renderAdminScreen(Component, responses, { params, games } = {}) {
  const fakeApi = createFakeApi({ games });
  for (const [route, response] of Object.entries(responses)) fakeApi.setResponse(route, response);
  return {
    ...renderScreen(Component, { params, fakeApi, actions: [signedIn(ADMIN)] }),
    listWrites: () =>
      fakeApi.requests.filter(({ method, path }) => method !== "GET" && path.startsWith("/admin")),
  };
}
