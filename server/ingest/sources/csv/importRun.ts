import type { DataContext } from "../../../platform/context";
import { HttpError } from "../../../platform/http/errors";
import type { SportSeason } from "../../../catalog/seasons/seasons";
import type { DateOrder } from "./dates";

export const IMPORT_SOURCE = { name: "import", kind: "import" } as const;

export interface ImportProblem {
  path: string;
  /** Null if the problem is with the whole file, none of which was imported. */
  line: number | null;
  cause: string;
}

/** What every step of one import shares. */
export interface ImportRun extends SportSeason {
  context: DataContext;
  dateOrder?: DateOrder;
  reportProblem: (problem: ImportProblem) => void;
  reportProgress: (message: string) => void;
}

/** A problem that prevents the import of a whole file. */
export class ImportFileError extends Error {}

/** Resolves to the result of `read`, or reports its `ImportFileError` and resolves to undefined. */
export async function catchFileError<Result>(
  run: ImportRun,
  path: string,
  read: (run: ImportRun, path: string) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await read(run, path);
  } catch (error) {
    // Writers that the admin routes share reject bad input with an `HttpError`.
    if (!(error instanceof ImportFileError || error instanceof HttpError)) throw error;
    run.reportProblem({ path, line: null, cause: error.message });
  }
}
