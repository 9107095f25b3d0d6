export {};

declare module "../../platform/database/topics" {
  interface Topics {
    /** News for everyone who follows the team with this id. */
    followers: `followers:${string}`;
  }
}
