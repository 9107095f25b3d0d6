/** Colours that are the same in every theme. */
export const BRAND = {
  navy: "#0A1834",
  navyLight: "#16305F",
  onNavy: "#FFFFFF",
  onNavySecondary: "#B6C2DA",
  onNavyFill: "#FFFFFF1F",
  live: "#DC2626",
  slate: "#475569",
  white: "#FFFFFF",
  black: "#000000",
  gold: "#F5B301",
  silver: "#A8B0BD",
  bronze: "#C77B3B",
  scrim: "#00000073",
  /** For decoration only: no text keeps its contrast on it. */
  gradient: ["#FF6B6B", "#4ECDC4", "#45B7D1"],
} as const;

/** The drawn infield of a live game. White text keeps its contrast on both shades of grass. */
export const FIELD = {
  foulGrass: "#12452C",
  grass: "#1A6039",
  dirt: "#A86F45",
  chalk: "#FFFFFFD9",
} as const;

/** The banners of special finals, which carry navy text. */
export const OCCASION_COLORS = {
  title: BRAND.gold,
  no_hitter: "#6EDDD4",
  walk_off: "#FF9D76",
  upset: "#C7B5FD",
} as const;

export const SHADOWS = {
  card: "0 4px 12px #0000000F",
  raised: "0 1px 3px #00000024",
  floating: "0 8px 24px #0000003D",
} as const;

const LIGHT_COLORS = {
  page: "#F5F7FA",
  card: "#FFFFFF",
  inset: "#F3F4F6",
  /** The selection on an inset track. */
  raised: "#FFFFFF",
  border: "#E5E7EB",
  /** The edge of an input or an empty base, at 3:1 on a card. */
  outline: "#8A919E",
  text: "#1A1D1E",
  secondary: "#5F6673",
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  win: "#15803D",
  loss: "#B91C1C",
  warning: "#A14A07",
};

type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

/** `color` reaches 4.5:1 on its own `tint`, and on page, card and inset. */
const LIGHT_ACCENTS = {
  primary: { color: "#1D4ED8", tint: "#E3ECFD" },
  blue: { color: "#1D4ED8", tint: "#E3ECFD" },
  violet: { color: "#6D28D9", tint: "#EEE7FD" },
  amber: { color: "#A14A07", tint: "#FDF0D5" },
  green: { color: "#166534", tint: "#DDF5E5" },
  teal: { color: "#0D6B64", tint: "#D8F3F0" },
  red: { color: "#B91C1C", tint: "#FDE7E7" },
  slate: { color: "#475569", tint: "#E8ECF1" },
};

export type AccentName = keyof typeof LIGHT_ACCENTS;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  accents: typeof LIGHT_ACCENTS;
}

export const THEMES: Record<"light" | "dark" | "cream", Theme> = {
  light: { isDark: false, colors: LIGHT_COLORS, accents: LIGHT_ACCENTS },
  dark: {
    isDark: true,
    colors: {
      page: "#0F1115",
      card: "#181A20",
      inset: "#20232B",
      raised: "#323743",
      border: "#262932",
      outline: "#667080",
      text: "#FFFFFF",
      secondary: "#949EAC",
      primary: "#60A5FA",
      onPrimary: "#0A1834",
      win: "#22C55E",
      loss: "#F87171",
      warning: "#FBBF24",
    },
    accents: {
      primary: { color: "#60A5FA", tint: "#1C2B45" },
      blue: { color: "#60A5FA", tint: "#1C2B45" },
      violet: { color: "#B69CFB", tint: "#2B2447" },
      amber: { color: "#FBBF24", tint: "#382E19" },
      green: { color: "#4ADE80", tint: "#173324" },
      teal: { color: "#4ECDC4", tint: "#163334" },
      red: { color: "#F87171", tint: "#3A1E23" },
      slate: { color: "#B4BECC", tint: "#2A2F3A" },
    },
  },
  cream: {
    isDark: false,
    colors: {
      page: "#F7F0DF",
      card: "#FFFBF0",
      inset: "#F1E8D2",
      raised: "#FFFBF0",
      border: "#E2D6B9",
      outline: "#938A70",
      text: "#102A26",
      secondary: "#52635E",
      primary: "#0D6B64",
      onPrimary: "#FFFFFF",
      win: "#166534",
      loss: "#B91C1C",
      warning: "#92400E",
    },
    accents: {
      primary: { color: "#0D6B64", tint: "#DAEBDF" },
      blue: { color: "#1E48B8", tint: "#E1E6EC" },
      violet: { color: "#6326C4", tint: "#ECE1EC" },
      amber: { color: "#92400E", tint: "#F8E5BC" },
      green: { color: "#166534", tint: "#DFEBCF" },
      teal: { color: "#0D6B64", tint: "#DAEBDF" },
      red: { color: "#B91C1C", tint: "#F9E0D3" },
      slate: { color: "#44544F", tint: "#EAE3CF" },
    },
  },
};
