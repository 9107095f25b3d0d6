/** An article of `GET /admin/news/:id`, which has every field of the public ones too. */
export function buildArticle(overrides = {}) {
  return {
    id: "1",
    title: "Five things from the weekend",
    summary: "The bullpens decided it.",
    body: "The **bullpens** decided it.",
    heroUrl: null,
    heroImageId: null,
    status: "published",
    version: 1,
    publishedAt: "2025-03-01T18:00:00.000Z",
    updatedAt: "2025-03-01T18:00:00.000Z",
    ...overrides,
  };
}

/** A recap of `GET /admin/recaps/:id`. */
export function buildAdminRecap(overrides = {}) {
  const generated = { title: "Texas edges LSU 2-1", body: "Al Roe homered." };
  return {
    ...generated,
    generated,
    gameId: "game-1",
    sport: "baseball",
    date: "2025-03-01",
    homeName: "Texas",
    awayName: "LSU",
    homeRuns: 2,
    awayRuns: 1,
    version: 1,
    editedAt: null,
    editedBy: null,
    needsReview: false,
    ...overrides,
  };
}
