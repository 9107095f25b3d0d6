import { beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "../../../test/upgrade/releasedDatabase";

/** What the national feed and an import could store under release 1.0.1. */
const RELEASED_ROWS = `
  insert into conferences values
    ('softball-metro', 'softball', 'Metro'),
    ('softball-pac-12', 'softball', 'Pac-12'),
    ('softball-top-25', 'softball', 'Top-25');
  insert into teams (id, sport, slug, name, short, abbreviation, division_one)
  values ('softball-new-haven', 'softball', 'new-haven', 'New Haven', 'New Haven', 'NEWH', false);
  insert into conference_memberships values
    ('softball-iona', 2027, 'softball-metro'),
    ('softball-boise-st', 2026, 'softball-pac-12'),
    ('softball-duke', 2026, 'softball-top-25'),
    ('softball-utep', 2027, 'softball-sun-belt');
`;

let server;
beforeAll(async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(database.url, RELEASED_ROWS);
  server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  return () => server.stop().finally(database.drop);
});

test.each([
  ["joins a conference that was split by its new slug", "iona", 2027, "maac"],
  ["undoes a move that was stored a season early", "boise-st", 2026, "mountain-west"],
  ["removes a conference that was only a list", "duke", 2026, "acc"],
  ["keeps a stored move that differs from the directory's", "utep", 2027, "sun-belt"],
  ["admits a newcomer that was stored as an opponent", "new-haven", 2026, "nec"],
])("the upgrade %s", async (_description, slug, season, conferenceSlug) => {
  const { team } = await server.getJson(`/teams/softball-${slug}?season=${season}`);
  expect(team).toMatchObject({ divisionOne: true, conferenceId: `softball-${conferenceSlug}` });
});
