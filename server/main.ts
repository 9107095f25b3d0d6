import { fileURLToPath } from "node:url";

import closeWithGrace from "close-with-grace";

import { createWorkerEncoder } from "./api/games/workerEncoder";
import { createWorkerRenderer } from "./api/linkPreviews/workerRenderer";
import { systemClock } from "./platform/clock";
import { createJsonFeedParser } from "./ingest/sources/jsonFeed/workerParser";
import { createWorkerParser } from "./ingest/sources/pressBox/workerParser";
import { createApnsSender } from "./users/liveActivities/apnsSender";
import { createSmtpMailer } from "./platform/mail/smtpMailer";
import { parseSettings, serverSettingsSchema } from "./platform/settings/settings";
import { startServer } from "./startServer";
import { runEntryPoint } from "./platform/startupError";

// Relative to the built file, server/dist/main.js.
const WEB_APP_URL = new URL("../../mobile/dist/web", import.meta.url);
const GAME_WORKER_URL = new URL("gameWorker.js", import.meta.url);
const JSON_FEED_WORKER_URL = new URL("jsonFeedWorker.js", import.meta.url);
const PICTURE_WORKER_URL = new URL("pictureWorker.js", import.meta.url);
const PRESS_BOX_WORKER_URL = new URL("pressBoxWorker.js", import.meta.url);

await runEntryPoint(async () => {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const server = await startServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    encodeGame: createWorkerEncoder(GAME_WORKER_URL, settings),
    parseJsonFeed: createJsonFeedParser(JSON_FEED_WORKER_URL),
    parsePressBoxFile: createWorkerParser(PRESS_BOX_WORKER_URL),
    pushSender: await createApnsSender(settings, systemClock),
    renderPicture: createWorkerRenderer(PICTURE_WORKER_URL),
    webAppDirectory: fileURLToPath(WEB_APP_URL),
  });

  const { logger } = server.context;
  closeWithGrace({ logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, "Stopping after an uncaught error");
    else logger.info({ signal }, "Stopping");
    await server.stop();
  });
});
