import sharp from "sharp";
import { z } from "zod";

import { getTeamSport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../../platform/context";
import type { Database } from "../../../platform/database/schema";
import { runTransaction } from "../../../platform/database/transaction";
import { createNotFoundError } from "../../../platform/http/errors";
import type { Routes } from "../../../platform/http/routes";
import { ignoreStatus } from "./client";
import type { PullContext } from "./source";

const LOGO_SIZE_PIXELS = 256;
/** A live activity cannot draw a larger image in the Dynamic Island. */
const SMALL_LOGO_SIZE_PIXELS = 72;

function convertToSquarePng(svg: Buffer, size: number): Promise<Buffer> {
  return sharp(svg)
    .timeout({ seconds: 10 })
    .resize(size, size, { fit: "contain", background: "transparent" })
    .png({ palette: true })
    .toBuffer();
}

/** Lists the source's slugs of the teams that have no logo yet. */
export function listMissingLogos(database: Database) {
  return database
    .selectFrom("pulledTeams")
    .innerJoin("teams", "teams.id", "teamId")
    .select(["sport", "sourceSlug"])
    .distinct()
    .where("logoUrl", "is", null)
    .execute();
}

function findLogo(database: Database, slug: string) {
  return database.selectFrom("logos").selectAll().where("sourceSlug", "=", slug).executeTakeFirst();
}

/** Resolves to whether the source has a logo for `slug`. */
async function downloadLogo({ client, database }: PullContext, slug: string): Promise<boolean> {
  const svg = await ignoreStatus(404, client.getBytes(`/logo/${slug}.svg`));
  if (!svg) return false;
  const png = await convertToSquarePng(svg, LOGO_SIZE_PIXELS);
  const smallPng = await convertToSquarePng(svg, SMALL_LOGO_SIZE_PIXELS);
  await database.insertInto("logos").values({ sourceSlug: slug, png, smallPng }).execute();
  return true;
}

/** Gives a school's teams its logo, which is downloaded once for both sports. Resolves to whether it has one. */
export async function pullLogo(context: PullContext, slug: string): Promise<boolean> {
  const isStored = (await findLogo(context.database, slug)) !== undefined;
  if (!isStored && !(await downloadLogo(context, slug))) return false;
  await runTransaction(context, async (transaction) => {
    const teams = await transaction.database
      .updateTable("teams")
      .from("pulledTeams")
      .set({ logoUrl: `/logos/${slug}.png` })
      .whereRef("teamId", "=", "teams.id")
      .where("sourceSlug", "=", slug)
      .returning("id")
      .execute();
    for (const team of teams) transaction.publish(`directory:${getTeamSport(team.id)}`);
  });
  return true;
}

export function registerLogoRoute(routes: Routes, { database }: DataContext): void {
  routes.get(
    "/logos/:slug.png",
    {
      schema: {
        summary: "Get a school's logo as a square PNG",
        tags: ["Teams"],
        params: z.object({ slug: z.string() }),
        querystring: z.object({ size: z.literal("small").optional() }),
      },
    },
    async (request, reply) => {
      const logo = await findLogo(database, request.params.slug);
      if (!logo) throw createNotFoundError("logo");
      return reply
        .type("image/png")
        .header("cache-control", "public, max-age=2592000")
        .send(request.query.size === "small" ? logo.smallPng : logo.png);
    },
  );
}
