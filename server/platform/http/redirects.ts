import { HttpError } from "./errors";
import type { Routes } from "./routes";

/**
 * Turns a 404 of this scope's GET routes into a redirect when `findNewId` knows the `:id` under another
 * id. The redirect is temporary, because a merge can be undone. Call it before adding the routes.
 */
export function redirectMergedIds(
  routes: Routes,
  findNewId: (id: string) => Promise<string | undefined>,
): void {
  routes.setErrorHandler<unknown, { Params: { id?: string } }>(async (error, request, reply) => {
    const { id } = request.params;
    const pattern = request.routeOptions.url;
    const isNotFound = error instanceof HttpError && error.statusCode === 404;
    const newId = isNotFound && request.method === "GET" && id && (await findNewId(id));
    if (!newId || !pattern) throw error;
    const [query = ""] = /\?.*/.exec(request.url) ?? [];
    return reply.redirect(pattern.replace(":id", encodeURIComponent(newId)) + query, 302);
  });
}
