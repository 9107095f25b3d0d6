declare module "../../platform/database/topics" {
  interface Topics {
    /** The pitching decisions of any final. */
    decisions: "decisions";
  }
}

export {};
