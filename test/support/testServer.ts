import { encodeGame } from "../../server/api/games/encodedGame";
import { renderPicture } from "../../server/api/linkPreviews/renderPicture";
import { systemClock } from "../../server/platform/clock";
import { parseJsonFeed } from "../../server/ingest/sources/jsonFeed/parseJsonFeed";
import { parsePressBoxFile } from "../../server/ingest/sources/pressBox/parseFile";
import { createSmtpMailer } from "../../server/platform/mail/smtpMailer";
import { parseSettings, serverSettingsSchema } from "../../server/platform/settings/settings";
import { startServer } from "../../server/startServer";
import { createApiClient } from "./apiClient";
import { cloneTemplateDatabase } from "./database";
import { startSmtpServer } from "./smtpServer";

/** Creates an SMTP server and, unless `overrides` has a DATABASE_URL, a throwaway database. */
export async function createTestEnvironment(overrides = {}) {
  const database = overrides.DATABASE_URL ? null : await cloneTemplateDatabase();
  const smtp = await startSmtpServer();
  const variables = {
    DATABASE_URL: database?.url,
    HOST: "127.0.0.1",
    PORT: "0",
    SMTP_URL: smtp.url,
    MAIL_FROM: "Chalkline <hello@chalkline.test>",
    CODE_SECRET: "test-secret-of-at-least-32-characters",
    LOG_LEVEL: "error",
    ...overrides,
  };
  return { variables, smtp, dispose: () => Promise.all([smtp.stop(), database?.drop()]) };
}

/** Starts the server in this process, on real PostgreSQL and SMTP. */
export async function startTestServer({ settings: overrides, ...dependencies } = {}) {
  const { variables, smtp, dispose } = await createTestEnvironment(overrides);
  const settings = parseSettings(serverSettingsSchema, variables);
  const { url, context, stop } = await startServer({
    settings,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    encodeGame,
    parseJsonFeed,
    parsePressBoxFile,
    pushSender: null,
    renderPicture,
    webAppDirectory: null,
    ...dependencies,
  });
  return {
    url,
    context,
    smtp,
    databaseUrl: settings.DATABASE_URL,
    ...createApiClient(url, context),
    stop: () => stop().finally(dispose),
  };
}

/** A running clock that a test can move forward. */
export function createTestClock(start = new Date()) {
  let offsetMs = new Date(start).getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (durationMs) => (offsetMs += durationMs),
  };
}
