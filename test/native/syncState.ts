export const FAN = {
  id: "user-1",
  email: "fan@example.com",
  role: "fan",
  theme: "system",
  pushToken: null,
  createdAt: "2025-01-01T00:00:00.000Z",
};

export function buildTeamFollow(targetId, revision = "first") {
  return { targetType: "team", targetId, createdAt: FAN.createdAt, revision, player: null };
}

/** `GET /me/sync` for a fan who follows `teamIds`. */
export function buildSyncState({ teamIds = [], ...alerts } = {}) {
  return {
    cursor: "cursor",
    user: FAN,
    claim: null,
    follows: teamIds.map((targetId) => buildTeamFollow(targetId)),
    alerts: { enabledKinds: [], messages: [], followedGames: [], ...alerts },
  };
}
