import { z } from "zod";

function describeError(error: Error): string {
  if (!(error instanceof z.ZodError)) return error.message;
  const [issue] = error.issues;
  return `The response has an unexpected shape (${issue?.path.join(".")}: ${issue?.message}).`;
}

/** The operator's message for an `error` in reading `subject`, such as "softball poll". */
export function describeReadFailure(subject: string, error: unknown): string {
  return `Could not read the ${subject}. ${describeError(error as Error)}`;
}
