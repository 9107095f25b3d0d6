export const TAB_LIST_PROPS = { role: "tablist" } as const;
