import { expect, test } from "vitest";

import { buildDatabaseUrl, getServerUrl } from "../../../dev/server/localDatabase";
import { openPool } from "./pool";

test("a failed connection says why and what to set, in one line", async () => {
  await expect(openPool(buildDatabaseUrl("chalkline_missing"), console)).rejects.toThrow(
    /^Cannot connect to PostgreSQL \(.*chalkline_missing.*\)\. Set DATABASE_URL .*$/,
  );
});

test("connections have JIT compilation turned off", async () => {
  const pool = await openPool(getServerUrl(), console);
  const { rows } = await pool.query("show jit").finally(() => pool.end());
  expect(rows).toEqual([{ jit: "off" }]);
});
