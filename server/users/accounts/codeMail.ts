import { BACKUP_CODE_LIFETIME_MINUTES } from "@chalkline/core/accounts/accountRules";

import type { Mail } from "../../platform/mail/mailer";
import { buildMail } from "../../platform/mail/mailLayout";

export interface CodeMailContent {
  subject: string;
  heading: string;
  /** One sentence that says what the code is for. */
  instruction: string;
  lifetimeMinutes: number;
}

function describeBackupCode(backupCode: string): string {
  const groupedCode = backupCode.replace(/.{4}\B/g, "$&-");
  return `If that code is locked or you can't get a new one, use this backup code within ${BACKUP_CODE_LIFETIME_MINUTES} minutes:\n${groupedCode}`;
}

export function buildCodeMail(
  to: string,
  code: string,
  content: CodeMailContent,
  backupCode?: string,
): Mail {
  const { subject, heading, instruction, lifetimeMinutes } = content;
  return buildMail(to, {
    subject,
    heading,
    code,
    paragraphs: [
      instruction,
      `It works once and expires in ${lifetimeMinutes} minutes. Never share it with anyone.`,
      ...(backupCode ? [describeBackupCode(backupCode)] : []),
    ],
    footer: "If you didn't ask for this code, you can ignore this email.",
  });
}
