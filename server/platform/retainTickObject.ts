import { executionAsyncResource } from "node:async_hooks";

const retainedObjects: object[] = [];

/**
 * Keeps one of the objects that `process.nextTick` allocates reachable. If none is, an idle-time
 * garbage collection frees their hidden classes, the allocation's inline caches turn megamorphic,
 * and every later tick calls into V8's runtime. `node:http` schedules several ticks per request.
 */
export function retainTickObject(): void {
  process.nextTick(() => retainedObjects.push(executionAsyncResource()));
}
