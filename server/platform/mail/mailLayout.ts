import { escape } from "es-toolkit";

import type { Mail } from "./mailer";

/** Plain text: the layout escapes it for HTML. */
interface MailContent {
  subject: string;
  heading: string;
  /** Shown large, under the heading. */
  code?: string;
  paragraphs: string[];
  footer?: string;
}

const TAGLINE = "Chalkline: college baseball and softball, live.";

// Colours are rgb(), so that a code is the only six-digit number that autofill can find.
const STYLES = {
  page: "margin:0;padding:24px 16px;background:rgb(245,247,250);font-family:-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif",
  banner:
    "padding:20px 28px;background:rgb(10,24,52);border-radius:20px 20px 0 0;color:white;font-size:22px;font-weight:800",
  stripe:
    "background:rgb(78,205,196);background-image:linear-gradient(90deg,rgb(255,107,107),rgb(78,205,196),rgb(69,183,209))",
  card: "padding:28px;background:white;border-radius:0 0 20px 20px;color:rgb(26,29,30)",
  heading: "margin:0;font-size:22px;line-height:28px;font-weight:800",
  code: "margin:20px 0;padding:18px 0 18px 8px;background:rgb(243,244,246);border-radius:12px;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center",
  paragraph: "margin:12px 0 0;font-size:15px;line-height:22px;white-space:pre-line",
  footer:
    "padding:20px 28px;color:rgb(95,102,115);font-size:12px;line-height:18px;text-align:center",
};

/** Lays out `content` as text and as HTML. Mail clients need tables and inline styles. */
export function buildMail(to: string, content: MailContent): Mail {
  const { subject, heading, code, paragraphs, footer } = content;
  const footerLines = footer ? [footer, TAGLINE] : [TAGLINE];
  const text = [heading, code, ...paragraphs, ...footerLines].filter(Boolean).join("\n\n");

  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="${STYLES.page}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
  <tr><td style="${STYLES.banner}">Chalkline</td></tr>
  <tr><td height="3" style="${STYLES.stripe}"></td></tr>
  <tr><td style="${STYLES.card}">
    <h1 style="${STYLES.heading}">${escape(heading)}</h1>
    ${code ? `<p style="${STYLES.code}">${escape(code)}</p>` : ""}
    ${paragraphs.map((paragraph) => `<p style="${STYLES.paragraph}">${escape(paragraph)}</p>`).join("\n")}
  </td></tr>
  <tr><td style="${STYLES.footer}">${footerLines.map(escape).join("<br>")}</td></tr>
</table>
</body>
</html>`;
  return { to, subject, text, html };
}
