import { randomBytes } from "node:crypto";

import closeWithGrace from "close-with-grace";
import { Command } from "commander";
import { once } from "es-toolkit";
import getPort from "get-port";

import { encodeGame } from "../../server/api/games/encodedGame";
import { renderPicture } from "../../server/api/linkPreviews/renderPicture";
import { systemClock } from "../../server/platform/clock";
import { parseJsonFeed } from "../../server/ingest/sources/jsonFeed/parseJsonFeed";
import { parsePressBoxFile } from "../../server/ingest/sources/pressBox/parseFile";
import type { Mailer } from "../../server/platform/mail/mailer";
import { parseSettings, serverSettingsSchema } from "../../server/platform/settings/settings";
import { startServer, type RunningServer } from "../../server/startServer";
import { runEntryPoint } from "../../server/platform/startupError";
import { startExpoApp } from "./expoApp";
import { startInbox } from "./inbox/startInbox";
import { startLiveFeed } from "./liveFeed";
import { prepareDatabase, type DatabaseOptions } from "./prepareDatabase";
import { findRealSeason } from "./realSeason";
import { SAMPLE_EMAILS } from "./sample/accounts";

/** A port that is taken gives way to a free one. */
const PREFERRED_PORTS = { api: 3000, app: 8081, inbox: 8025 };

const STOP_SIGNALS: closeWithGrace.Signals[] = ["SIGINT", "SIGTERM"];

function parseOptions(): DatabaseOptions {
  return new Command("npm run dev --")
    .option(
      "--season <directory>",
      "import a real season instead of simulating one",
      findRealSeason,
    )
    .option("--database <name>", "use this database instead of chalkline_dev")
    .option("--reset", "drop the development database first")
    .option("--small", "simulate five conferences for two weekends, which starts sooner")
    .parse()
    .opts<DatabaseOptions>();
}

async function startApi(databaseUrl: string, mailer: Mailer): Promise<RunningServer> {
  const settings = parseSettings(serverSettingsSchema, {
    PORT: String(await getPort({ port: PREFERRED_PORTS.api })),
    LOG_LEVEL: "warn",
    CODE_SECRET: randomBytes(32).toString("hex"),
    // Required by the schema, and unused because `mailer` replaces SMTP.
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "chalkline@localhost",
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  return startServer({
    settings,
    clock: systemClock,
    mailer,
    encodeGame,
    parseJsonFeed,
    parsePressBoxFile,
    pushSender: null,
    renderPicture,
    webAppDirectory: null,
  });
}

function printAddresses(urls: Record<keyof typeof PREFERRED_PORTS, string>): void {
  console.log(`
Chalkline is ready. Press Ctrl+C to stop it.

  App      ${urls.app}
  API      ${urls.api}
  Inbox    ${urls.inbox}

Sign in with any address, and read its code in the inbox. Sample accounts:

  Fan      ${SAMPLE_EMAILS.fan}
  Athlete  ${SAMPLE_EMAILS.athlete} (claim pending), ${SAMPLE_EMAILS.verifiedAthlete}
  Admin    ${SAMPLE_EMAILS.admin}
`);
}

await runEntryPoint(async () => {
  const options = parseOptions();
  const databaseUrl = await prepareDatabase(options);
  const inbox = await startInbox(await getPort({ port: PREFERRED_PORTS.inbox }));
  const api = await startApi(databaseUrl, inbox.mailer);
  const stopLiveFeed = options.season ? null : await startLiveFeed(api, options);
  const app = await startExpoApp(await getPort({ port: PREFERRED_PORTS.app }), {
    EXPO_PUBLIC_API_URL: api.url,
    EXPO_PUBLIC_IMPORTED_SEASON: options.season?.season.toString(),
  });

  const shutdown = closeWithGrace({ skip: STOP_SIGNALS }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([app.stop(), stopLiveFeed?.()]);
    await Promise.all([api.stop(), inbox.stop()]);
  });
  // One Ctrl+C can arrive several times, because npm and tsx both forward it.
  const stopAll = once(() => shutdown.close());
  for (const signal of STOP_SIGNALS) process.on(signal, stopAll);
  void app.exited.then(stopAll);

  printAddresses({ app: app.url, api: api.url, inbox: inbox.url });
});
