import { sql } from "kysely";
import type { SitemapItemLoose } from "sitemap";

import type { Database } from "../../platform/database/schema";
import { SECTIONS } from "../linkPreviews/sections";

/** Every public page, as /app/<prefix><id>. */
const PUBLIC_PAGES = sql`
  select 0 as kind, '' as prefix, unnest(${SECTIONS.map(({ path }) => path)}::text[]) as id,
    null::timestamptz as updated_at
  union all select 1, 'teams/', id, null from teams where division_one
  union all select 2, 'news/', id::text, updated_at from articles where status = 'published'
  union all select 3, 'games/', id::text, updated_at from games
  union all select distinct 4, 'players/', player_id::text, null::timestamptz from roster_entries
`;

export async function countPublicPages(database: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*)::integer as count from (${PUBLIC_PAGES}) as pages
  `.execute(database);
  return rows[0]?.count ?? 0;
}

export async function listPublicPages(
  database: Database,
  offset: number,
  limit: number,
): Promise<SitemapItemLoose[]> {
  const { rows } = await sql<{ prefix: string; id: string; updatedAt: string | null }>`
    select prefix, id, updated_at from (${PUBLIC_PAGES}) as pages
    order by kind, id collate "C" offset ${offset} limit ${limit}
  `.execute(database);
  return rows.map(({ prefix, id, updatedAt }) => ({
    url: `/app/${prefix}${encodeURIComponent(id)}`,
    lastmod: updatedAt ?? undefined,
  }));
}
