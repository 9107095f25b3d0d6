import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADII } from "@/constants/layout";
import type { QueryState } from "@/slices/api";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock width="40%" height={26} radius={RADII.pill} />
    <SkeletonBlock height={74} radius={RADII.control} />
    <SkeletonBlock height={240} radius={RADII.control} />
  </Skeleton>
);

/** An editor's screen while its data is loading, or has failed to load. */
export function EditorFallback({ title, query }: { title: string; query: QueryState }) {
  return (
    <Screen title={title} query={query}>
      <QueryContent query={query} skeleton={SKELETON}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
