export {};

declare module "../../platform/database/topics" {
  interface Topics {
    /** One user's account, follows, claim or messages. */
    user: `user:${string}`;
  }
}
