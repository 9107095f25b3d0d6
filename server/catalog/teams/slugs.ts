import { buildSearchKey } from "@chalkline/core/search/searchKey";

/** "Wash. & Jeff." is "wash-jeff". */
export function buildSlug(name: string): string {
  return buildSearchKey(name).replaceAll(" ", "-");
}
