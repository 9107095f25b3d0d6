/** The server's layers, lowest first. Each imports only from itself and those before it. */
const LAYERS = ["platform", "catalog", "ingest", "derived", "users", "api"];

/** Matches the directory of one feature. Each source under `ingest/sources` is a feature. */
const FEATURE = `server/(?:ingest/sources|${LAYERS.slice(1).join("|")})/(?!sources)[^/]+`;

const layerRules = LAYERS.map((layer, index) => ({
  name: `${layer}-imports-only-lower-layers`,
  from: { path: `^server/${layer}/` },
  to: { path: "^server/", pathNot: `^server/(${LAYERS.slice(0, index + 1).join("|")})/` },
}));

const rules = [
  ...layerRules,
  {
    name: "no-cycle-between-features",
    scope: "folder",
    from: { path: `^${FEATURE}$` },
    to: { circular: true },
  },
  {
    // The cycle rule compares whole directories, so it would miss a cycle through a subdirectory.
    name: "no-import-from-another-features-subdirectory",
    from: { path: `^(${FEATURE})/` },
    to: { path: `^${FEATURE}/[^/]+/`, pathNot: "^$1/" },
  },
  {
    name: "migrations-import-no-application-code",
    from: { path: "^server/migrations/\\d" },
    to: { path: "^(server|core)/", pathNot: "^server/migrations/\\d" },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: "error" })),
  options: {
    exclude: "\\.test\\.ts$|node_modules|^server/dist/",
    doNotFollow: "^core/",
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
