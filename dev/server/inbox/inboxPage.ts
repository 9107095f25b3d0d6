import { escape } from "es-toolkit";

import type { Mail } from "../../../server/platform/mail/mailer";

export interface ReceivedMail extends Mail {
  id: number;
  code: string | null;
  receivedAt: Date;
}

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#F5F7FA, #0F1115); color: light-dark(#1A1D1E, #FFF); }
  header { background: #0A1834; color: #FFF; border-radius: 0 0 24px 24px; }
  header div, main { max-width: 640px; margin: auto; padding: 24px 16px; }
  h1 { margin: 0; font-size: 26px; font-weight: 800; }
  h2 { margin: 0; font-size: 17px; overflow-wrap: anywhere; }
  p { margin: 4px 0 0; }
  main p { color: light-dark(#5F6673, #949EAC); }
  article { margin-bottom: 12px; padding: 16px; border-radius: 16px;
    background: light-dark(#FFF, #181A20); border: 1px solid light-dark(#E5E7EB, #262932); }
  code { display: block; margin-top: 12px; padding: 12px; border-radius: 12px; text-align: center;
    background: light-dark(#F3F4F6, #20232B); font: 800 34px system-ui; letter-spacing: 8px;
    user-select: all; }
  summary { padding-top: 12px; color: light-dark(#2563EB, #60A5FA); font-weight: 600; cursor: pointer; }
  iframe { width: 100%; height: 480px; margin-top: 12px; border: 0; border-radius: 12px; }`;

function renderMail({ to, subject, html, code, receivedAt }: ReceivedMail): string {
  return `<article>
    <h2>${escape(to)}</h2>
    <p>${receivedAt.toLocaleTimeString()} · ${escape(subject)}</p>
    ${code ? `<code>${code}</code>` : ""}
    <details>
      <summary>Show the message</summary>
      <iframe sandbox title="${escape(subject)}" srcdoc="${escape(html)}"></iframe>
    </details>
  </article>`;
}

const EMPTY_STATE = `<article>
  <h2>No mail yet</h2>
  <p>Sign in to the app with any address, and its code appears here.</p>
</article>`;

/** Renders `mails`, newest first, in a page that reloads when another mail arrives. */
export function renderInboxPage(mails: ReceivedMail[]): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>Chalkline inbox</title>
<style>${STYLE}</style>
<header><div>
  <h1>Chalkline inbox</h1>
  <p>Mail from the development server. Nothing leaves this computer.</p>
</div></header>
<main>${mails.map(renderMail).join("") || EMPTY_STATE}</main>
<script>
  setInterval(async () => {
    const { mails } = await (await fetch("/mails")).json();
    if ((mails[0]?.id ?? 0) !== ${mails[0]?.id ?? 0}) location.reload();
  }, 1000);
</script>
</html>`;
}
