import { escape } from "es-toolkit";

import type { Mail } from "./mailer";

/** Plain text: the layout escapes it for HTML. */
export interface CodeMailContent {
  subject: string;
  heading: string;
  /** One sentence that says what the code is for. */
  instruction: string;
  lifetimeMinutes: number;
}

const FONT_FAMILY = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const UNREQUESTED_NOTICE = "If you didn't ask for this code, you can ignore this email.";
const TAGLINE = "Chalkline: college baseball and softball, live.";

/** Lays out a one-time code as text and as HTML. Mail clients need tables and inline styles. */
export function buildCodeMail(to: string, code: string, content: CodeMailContent): Mail {
  const { subject, heading, instruction, lifetimeMinutes } = content;
  const expiryNotice = `It works once and expires in ${lifetimeMinutes} minutes. Never share it with anyone.`;
  const text = [heading, instruction, code, expiryNotice, UNREQUESTED_NOTICE, TAGLINE].join("\n\n");

  // Colours are rgb() so that the code is the only six-digit number that autofill can find.
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(subject)}</title>
</head>
<body style="margin:0;padding:24px 16px;background:rgb(245,247,250);font-family:${FONT_FAMILY}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
  <tr><td style="padding:20px 28px;background:rgb(10,24,52);border-radius:20px 20px 0 0;color:white;font-size:22px;font-weight:800">Chalkline</td></tr>
  <tr><td height="3" style="background:rgb(78,205,196);background-image:linear-gradient(90deg,rgb(255,107,107),rgb(78,205,196),rgb(69,183,209))"></td></tr>
  <tr><td style="padding:28px;background:white;border-radius:0 0 20px 20px;color:rgb(26,29,30);font-size:15px;line-height:22px">
    <h1 style="margin:0 0 8px;font-size:22px;line-height:28px;font-weight:800">${escape(heading)}</h1>
    <p style="margin:0">${escape(instruction)}</p>
    <p style="margin:24px 0;padding:18px 0 18px 8px;background:rgb(243,244,246);border-radius:12px;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
    <p style="margin:0">${expiryNotice}</p>
  </td></tr>
  <tr><td style="padding:20px 28px;color:rgb(95,102,115);font-size:12px;line-height:18px;text-align:center">${UNREQUESTED_NOTICE}<br>${TAGLINE}</td></tr>
</table>
</body>
</html>`;
  return { to, subject, text, html };
}
