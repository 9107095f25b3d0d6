import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Starts a real SMTP server on loopback that keeps every mail it accepts. */
export async function startSmtpServer() {
  const mails = [];
  let isAvailable = true;
  let refusalCount = 0;
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, done) {
      if (isAvailable) return done();
      refusalCount++;
      done(new Error("Service unavailable"));
    },
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address.toLowerCase());
      mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  // A server under test that is killed resets its connections.
  server.on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  const listMails = (address) =>
    mails.filter((mail) => mail.recipients.includes(address.toLowerCase()));
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    listMails,
    readLatestCode: (address) =>
      listMails(address)
        .at(-1)
        ?.text.match(/\b\d{6}\b/)?.[0],
    setAvailable: (value) => (isAvailable = value),
    countRefusals: () => refusalCount,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
