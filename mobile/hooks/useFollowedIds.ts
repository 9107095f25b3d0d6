const NO_IDS: ReadonlySet<string> = new Set();

export const useFollowedIds: (targetType: "team" | "player") => ReadonlySet<string> = () => NO_IDS;
