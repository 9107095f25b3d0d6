import { SECOND_MS } from "@chalkline/core/format/durations";
import type { PressBoxReport } from "@chalkline/core/schemas/feedKeys";

import type { WatchedFile } from "@/services/pressBox/types";
import { isApiError } from "@/utils/apiError";

/** For this long, a missing, incomplete or malformed file is taken to be in the middle of a write. */
export const WRITE_TIMEOUT_MS = 15 * SECOND_MS;
const OUTAGE_RETRY_MS = 5 * SECOND_MS;
/** An admin can remove the cause of a rejection without a change to the file. */
const REJECTION_RETRY_MS = 30 * SECOND_MS;
const TAIL_BYTE_COUNT = 4096;

export interface SenderProblem {
  kind: "outage" | "key" | "file";
  message: string;
}

export interface SenderStatus {
  problem: SenderProblem | null;
  /** The server's report on the last file that it could read. */
  lastReport: (PressBoxReport & { receivedAt: number }) | null;
}

export const INITIAL_STATUS: SenderStatus = { problem: null, lastReport: null };

const INCOMPLETE_FILE: SenderProblem = {
  kind: "file",
  message: "It isn’t a whole game file. Choose the XML file that your scoring program writes.",
};

interface Attempt {
  bytes: Uint8Array;
  problem: SenderProblem | null;
  retryAt: number;
}

function hasEndTag(bytes: Uint8Array): boolean {
  // Without its zero bytes, a tag in UTF-16 reads as it does in the other encodings.
  const tail = bytes.slice(-TAIL_BYTE_COUNT).filter((byte) => byte !== 0);
  return /<\/bsgame\s*>/.test(String.fromCharCode(...tail));
}

function hasSameBytes(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

function describeFailure(error: unknown): SenderProblem {
  if (isApiError(error) && error.code === "unauthorized") {
    return { kind: "key", message: "It has been revoked. Ask a Chalkline admin for a new key." };
  }
  if (isApiError(error) && (error.status === 400 || error.status === 413)) {
    return { kind: "file", message: error.message };
  }
  const message = "Keep scoring. The whole game so far goes out once the connection is back.";
  return { kind: "outage", message };
}

/** Sends each new version of a file. Every version holds the whole game, so only the latest matters. */
export class FileSender {
  private status = INITIAL_STATUS;
  private lastAttempt: Attempt | null = null;
  private fileProblemStartTime: number | null = null;
  private isChecking = false;

  constructor(
    private readonly file: WatchedFile,
    private readonly sendBytes: (bytes: ArrayBuffer) => Promise<PressBoxReport>,
    private readonly onStatusChange: (status: SenderStatus) => void,
  ) {}

  /** Sends the file if it has changed or a retry is due. Does nothing while an earlier call runs. */
  async checkFile(): Promise<void> {
    if (this.isChecking) return;
    this.isChecking = true;
    this.updateProblem(await this.sendLatestVersion());
    this.isChecking = false;
  }

  private async sendLatestVersion(): Promise<SenderProblem | null> {
    let buffer: ArrayBuffer;
    try {
      buffer = await this.file.readBytes();
    } catch (error) {
      return { kind: "file", message: (error as Error).message };
    }
    const bytes = new Uint8Array(buffer);
    if (!hasEndTag(bytes)) return INCOMPLETE_FILE;

    const { lastAttempt } = this;
    if (lastAttempt && Date.now() < lastAttempt.retryAt && hasSameBytes(bytes, lastAttempt.bytes)) {
      return lastAttempt.problem;
    }
    this.lastAttempt = { bytes, ...(await this.sendVersion(buffer)) };
    return this.lastAttempt.problem;
  }

  private async sendVersion(buffer: ArrayBuffer): Promise<Omit<Attempt, "bytes">> {
    try {
      const report = await this.sendBytes(buffer);
      this.setStatus({ problem: null, lastReport: { ...report, receivedAt: Date.now() } });
      const retryDelayMs = report.outcome === "rejected" ? REJECTION_RETRY_MS : Infinity;
      return { problem: null, retryAt: Date.now() + retryDelayMs };
    } catch (error) {
      const problem = describeFailure(error);
      const retryDelayMs = problem.kind === "outage" ? OUTAGE_RETRY_MS : REJECTION_RETRY_MS;
      return { problem, retryAt: Date.now() + retryDelayMs };
    }
  }

  private updateProblem(problem: SenderProblem | null): void {
    if (problem?.kind === "file") {
      this.fileProblemStartTime ??= Date.now();
      if (Date.now() - this.fileProblemStartTime < WRITE_TIMEOUT_MS) return;
    } else {
      this.fileProblemStartTime = null;
    }
    if (problem?.message !== this.status.problem?.message) {
      this.setStatus({ ...this.status, problem });
    }
  }

  private setStatus(status: SenderStatus): void {
    this.status = status;
    this.onStatusChange(status);
  }
}
