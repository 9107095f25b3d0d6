import type { Mail } from "../../platform/mail/mailer";
import { buildMail } from "../../platform/mail/mailLayout";

export interface CodeMailContent {
  subject: string;
  heading: string;
  /** One sentence that says what the code is for. */
  instruction: string;
  lifetimeMinutes: number;
}

export function buildCodeMail(to: string, code: string, content: CodeMailContent): Mail {
  const { subject, heading, instruction, lifetimeMinutes } = content;
  return buildMail(to, {
    subject,
    heading,
    code,
    paragraphs: [
      instruction,
      `It works once and expires in ${lifetimeMinutes} minutes. Never share it with anyone.`,
    ],
    footer: "If you didn't ask for this code, you can ignore this email.",
  });
}
