import type { FastifyRequest } from "fastify";

import type { Routes } from "./routes";

const ADMIN_ID_DECORATOR = "adminId";

/** Resolves to the admin who sent `request`, or throws a 401 or 403. */
export type AdminAuthenticator = (request: FastifyRequest) => Promise<{ id: string }>;

export function restrictToAdmins(routes: Routes, authenticateAdmin: AdminAuthenticator): void {
  routes.decorateRequest(ADMIN_ID_DECORATOR, "");
  routes.addHook("onRequest", async (request) => {
    const admin = await authenticateAdmin(request);
    request.setDecorator(ADMIN_ID_DECORATOR, admin.id);
  });
}

/** Returns the user id of the admin who sent `request` to an admin route. */
export function getAdminId(request: FastifyRequest): string {
  return request.getDecorator<string>(ADMIN_ID_DECORATOR);
}
