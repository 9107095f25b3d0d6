import type { Team } from "@chalkline/core/schemas/teams";

export type TeamLook = Pick<Team, "abbreviation" | "primaryColor" | "logoUrl">;

export interface GameCardSide {
  team: TeamLook;
  name: string;
  record: string | null;
  runs: number | null;
  hasLost: boolean;
}

export interface GameCard {
  kind: "game";
  caption: string;
  status: string;
  isLive: boolean;
  note: string;
  away: GameCardSide;
  home: GameCardSide;
}

export interface Figure {
  label: string;
  value: string;
}

export interface ProfileCard {
  kind: "profile";
  caption: string;
  team: TeamLook;
  title: string;
  subtitle: string;
  figures: Figure[];
}

export interface StoryCard {
  kind: "story";
  caption: string;
  title: string;
  subtitle: string;
  heroUrl: string | null;
}

export interface MatchupCard {
  kind: "matchup";
  teams: [away: TeamLook, home: TeamLook];
}

/** Everything that a picture shows. */
export type Card = GameCard | ProfileCard | StoryCard | MatchupCard;

export interface LinkPreview {
  title: string;
  description: string;
  card: Card;
}

export interface PictureRequest {
  card: Card;
  /** The files behind the card's `logoUrl` and `heroUrl` values. */
  images: Map<string, Uint8Array>;
}

/** Resolves to a JPEG of `PICTURE_SIZE`, or for a `MatchupCard` to a PNG of `ICON_SIZE`. */
export type PictureRenderer = (request: PictureRequest) => Promise<Uint8Array>;

export const PICTURE_SIZE = { width: 1200, height: 630 };
export const ICON_SIZE = { width: 192, height: 192 };

declare module "../../platform/context" {
  interface ServerDependencies {
    renderPicture: PictureRenderer;
  }
}
