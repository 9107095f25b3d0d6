import fastifyStatic from "@fastify/static";

import { createNotFoundError } from "./errors";
import type { Routes } from "./routes";

/** Expo names the files under these paths by a hash of their content. */
const HASHED_ASSET_PATH = /^\/app\/(_expo|assets)\//;
const SERVICE_WORKER_PATH = "/app/service-worker.js";

/** Serves the exported web app under /app/, with index.html for every screen's address. */
export async function registerWebApp(app: Routes, directory: string): Promise<void> {
  app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
  app.get("/favicon.ico", { schema: { hide: true } }, (_request, reply) =>
    reply.redirect("/app/favicon.ico"),
  );

  await app.register(
    async (routes) => {
      await routes.register(fastifyStatic, {
        root: directory,
        preCompressed: true,
        cacheControl: false,
      });
      routes.addHook("onSend", async (request, reply) => {
        const isImmutable = reply.statusCode < 400 && HASHED_ASSET_PATH.test(request.url);
        reply.header(
          "cache-control",
          isImmutable ? "public, max-age=31536000, immutable" : "no-cache",
        );
        if (request.url === SERVICE_WORKER_PATH) reply.header("service-worker-allowed", "/");
      });
      routes.setNotFoundHandler((request, reply) => {
        if (HASHED_ASSET_PATH.test(request.url)) throw createNotFoundError("file");
        return reply.status(200).sendFile("index.html");
      });
    },
    { prefix: "/app" },
  );
}
