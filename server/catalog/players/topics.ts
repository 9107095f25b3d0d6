export {};

declare module "../../platform/database/topics" {
  interface Topics {
    /** One player's profile or box lines. */
    player: `player:${string}`;
    /** Which players are verified. */
    verifications: "verifications";
  }
}
