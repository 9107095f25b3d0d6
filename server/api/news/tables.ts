import type { Generated } from "kysely";

import type { ArticleStatus } from "@chalkline/core/schemas/news";

declare module "../../platform/database/schema" {
  interface Schema {
    /** `data` is a WebP file. */
    articleImages: { id: string; data: Buffer; createdAt: string };
    articles: {
      id: Generated<string>;
      title: string;
      body: string;
      idempotencyKey: string | null;
      heroImageId: string | null;
      status: ArticleStatus;
      /** Rises with every change. An edit must name the version that it started from. */
      version: Generated<number>;
      publishedAt: string | null;
      updatedAt: string;
    };
  }
}
