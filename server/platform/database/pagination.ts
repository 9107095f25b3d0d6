import type { SelectQueryBuilder } from "kysely";

const PAGE_SIZE = 20;

/** Runs an ordered `query` for one page. `nextOffset` is `null` on the last page. */
export async function selectPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  offset: number,
): Promise<{ rows: Row[]; nextOffset: number | null }> {
  const rows = await query
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    rows: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}
