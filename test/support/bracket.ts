import { buildSnapshot } from "./games";

/** Each opener's away and home team. */
const OPENER_SLUGS = [
  ["arizona", "coastal-caro"],
  ["louisville", "oregon-st"],
  ["murray-st", "ucla"],
  ["lsu", "arkansas"],
];

export function buildField(date) {
  const openers = OPENER_SLUGS.map(([away, home]) => ({
    date,
    awayId: `baseball-${away}`,
    homeId: `baseball-${home}`,
  }));
  return { sport: "baseball", season: Number(date.slice(0, 4)), openers };
}

export async function putField(server, field) {
  const { token } = await server.createSession("admin@example.com", "admin");
  return server.request("PUT", "/admin/bracket", { token, body: field });
}

/** Opener `slot` (1 to 4) as a 5-2 win for its home team. */
export function buildOpenerSnapshot(slot, date, overrides) {
  const [away, home] = OPENER_SLUGS[slot - 1];
  return buildSnapshot({
    date,
    away,
    home,
    status: "final",
    homeRuns: 5,
    awayRuns: 2,
    ...overrides,
  });
}
