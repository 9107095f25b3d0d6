import type { Sport } from "../games/sports";

export const WORLD_SERIES_NAMES: Record<Sport, string> = {
  baseball: "Men’s College World Series",
  softball: "Women’s College World Series",
};

export const WORLD_SERIES_CITIES: Record<Sport, string> = {
  baseball: "Omaha",
  softball: "Oklahoma City",
};

export const NECESSITY_LABELS = { if_necessary: "If necessary", not_needed: "Not needed" };

export function formatConferenceTournamentName(conferenceName = "Conference"): string {
  return `${conferenceName} Tournament`;
}
