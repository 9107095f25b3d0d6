export {};

declare module "../../platform/database/topics" {
  interface Topics {
    news: "news";
  }
}
