// What version 1 of the app leaves on a device. Never edit these values: add a migration instead.

const LSU = { id: "baseball-lsu", sport: "baseball", name: "LSU" };

export const STORED_STATE_V1 = {
  _persist: { version: 1, rehydrated: true },
  preferences: {
    theme: "cream",
    sport: "softball",
    scoreboardFilters: {
      baseball: { type: "conference", conferenceId: "baseball-sec" },
      softball: { type: "top25" },
    },
  },
  browsing: {
    standingsConferenceIds: { baseball: "baseball-sec" },
    recentResults: [{ type: "team", ...LSU }],
  },
  session: {
    user: { id: "user-1", email: "fan@example.com", role: "fan", theme: "system" },
    ownerId: "user-1",
    claim: null,
    unsavedTheme: "cream",
    needsSignInPrompt: false,
    feedbackDraft: "More softball, please",
  },
  followQueue: {
    confirmedFollows: [{ targetType: "team", targetId: LSU.id, player: null }],
    queuedChanges: [
      {
        id: "change-1",
        target: { targetType: "team", targetId: "baseball-duke", name: "Duke" },
        isFollowed: true,
      },
    ],
    heldUnfollows: [],
    guestTarget: null,
    refusalMessage: null,
  },
  drafts: { "article:new": { title: "Opening day", body: "", heroImageId: null, version: 0 } },
  pins: {
    pins: [
      {
        game: {
          id: "game-1",
          status: "live",
          statusNote: null,
          awayRuns: 1,
          homeRuns: 2,
          inning: 5,
          half: "top",
          updatedAt: "2025-03-01T20:00:00.000Z",
        },
        teams: {
          away: { short: "LSU", abbreviation: "LSU" },
          home: { short: "Texas", abbreviation: "TEX" },
        },
        fetchedAt: 1_740_859_200_000,
      },
    ],
  },
  alerts: {
    enabledKinds: ["scoring"],
    messages: [],
    followedGames: [],
    deliveredIds: [1],
    permission: "granted",
  },
};

const CACHE_KEY = 'getGameDates("baseball")';

export const STORED_CACHE_V1 = {
  _persist: { version: 1, rehydrated: true },
  queries: {
    queries: {
      [CACHE_KEY]: {
        status: "fulfilled",
        endpointName: "getGameDates",
        requestId: "request-1",
        originalArgs: "baseball",
        startedTimeStamp: 1_740_859_200_000,
        fulfilledTimeStamp: 1_740_859_200_100,
        data: { dates: ["2025-03-01"] },
      },
    },
    mutations: {},
    subscriptions: {},
    provided: { tags: {}, keys: { [CACHE_KEY]: [{ type: "Persisted" }, { type: "Games" }] } },
  },
};
