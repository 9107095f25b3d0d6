/** iOS has no trait for "tablist" or "tab". VoiceOver reads the children of a "tabbar" as tabs. */
export const TAB_LIST_PROPS = { accessibilityRole: "tabbar" } as const;
