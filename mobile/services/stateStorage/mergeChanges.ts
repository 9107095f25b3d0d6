type JsonObject = Record<string, unknown>;

export function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function isObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

function isEntityList(value: unknown): value is { id: string }[] {
  return Array.isArray(value) && value.every((item) => isObject(item) && "id" in item);
}

function indexEntities(entities: { id: string }[]): JsonObject {
  // The prefix keeps insertion order, which an object does not give numeric keys.
  return Object.fromEntries(entities.map((entity) => [`id:${entity.id}`, entity]));
}

function mergeObjects(base: JsonObject, local: JsonObject, remote: JsonObject): JsonObject {
  const entries = Object.keys({ ...remote, ...local }).map(
    (key) => [key, mergeChanges(base[key], local[key], remote[key])] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeConflict(base: unknown, local: unknown, remote: unknown): unknown {
  if (isObject(local) && isObject(remote)) {
    return mergeObjects(isObject(base) ? base : {}, local, remote);
  }
  if (isEntityList(base) && isEntityList(local) && isEntityList(remote)) {
    return Object.values(
      mergeObjects(indexEntities(base), indexEntities(local), indexEntities(remote)),
    );
  }
  return local === undefined ? remote : local;
}

/**
 * A three-way merge of two JSON values that both began as `base`. Objects merge by key, and lists of
 * entities by `id`. In any other conflict `local` wins, unless it is a deletion.
 */
export function mergeChanges<Value>(base: unknown, local: Value, remote: unknown): Value {
  if (isSameJson(base, remote)) return local;
  return (isSameJson(base, local) ? remote : mergeConflict(base, local, remote)) as Value;
}
