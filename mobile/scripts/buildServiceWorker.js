// Writes the service worker that stores the web build, so that the app loads without a connection.
const path = require("node:path");
const { generateSW } = require("workbox-build");

const BUILD_DIRECTORY = process.argv[2] ?? path.join(__dirname, "../dist/web");

async function buildServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(BUILD_DIRECTORY, "service-worker.js"),
    globDirectory: BUILD_DIRECTORY,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
    // Paper's default icon font is exported but never loaded, because the app supplies its own.
    globIgnores: ["**/MaterialCommunityIcons.*"],
    modifyURLPrefix: { "": "/app/" },
    // These names hold a content hash, so the files come from the HTTP cache.
    dontCacheBustURLsMatching: /^\/app\/(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: "/app/index.html",
    navigateFallbackAllowlist: [/^\/app([/?]|$)/, /^\/(\?|$)/],
    // A new release takes over at once. Each open page chooses its own moment to reload.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

buildServiceWorker();
