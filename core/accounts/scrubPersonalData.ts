const EMAIL_ADDRESS = /[\w.+'%-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63})+/gi;
const UUID = /\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/gi;
const TOKEN = /[\w-]{43,}/g;

/** Replaces e-mail addresses, user ids and tokens in text bound for a log or a crash report. */
export function scrubPersonalData(text: string): string {
  return text.replace(EMAIL_ADDRESS, "[email]").replace(UUID, "[id]").replace(TOKEN, "[token]");
}
