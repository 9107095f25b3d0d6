/** A feature adds its kinds of topic in its `topics.ts`, by declaration merging. */
export interface Topics {
  /** Reaches every subscriber. For bulk writes, such as an import or a merge. */
  all: "all";
  /** Work was added to the named queue. */
  queue: `queue:${string}`;
}

/** Names a set of stored data. Writers publish the topics they change, and readers subscribe. */
export type Topic = Topics[keyof Topics];
