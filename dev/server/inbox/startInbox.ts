import fastify from "fastify";

import type { StopFunction } from "../../../server/platform/feature";
import type { Mailer } from "../../../server/platform/mail/mailer";
import { renderInboxPage, type ReceivedMail } from "./inboxPage";

const MAX_MAIL_COUNT = 30;

interface Inbox {
  url: string;
  mailer: Mailer;
  stop: StopFunction;
}

/** Starts a page on loopback that shows what the returned `mailer` is asked to send. */
export async function startInbox(port: number): Promise<Inbox> {
  let mails: ReceivedMail[] = [];
  const mailer: Mailer = {
    sendMail(mail) {
      const id = (mails[0]?.id ?? 0) + 1;
      const code = /\b\d{6}\b/.exec(mail.text)?.[0] ?? null;
      mails = [{ ...mail, id, code, receivedAt: new Date() }, ...mails].slice(0, MAX_MAIL_COUNT);
      return Promise.resolve();
    },
  };

  const app = fastify({ forceCloseConnections: true });
  app.get("/", (_request, reply) => reply.type("text/html").send(renderInboxPage(mails)));
  app.get("/mails", () => ({ mails }));
  const url = await app.listen({ host: "127.0.0.1", port });
  return { url, mailer, stop: () => app.close() };
}
