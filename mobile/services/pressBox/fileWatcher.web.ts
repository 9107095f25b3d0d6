import type { FileWatcher, WatchedFile } from "@/services/pressBox/types";

/** From the File System Access API, which only Chromium browsers have, and only in a secure context. */
declare function showOpenFilePicker(options: {
  id: string;
  types: { description: string; accept: Record<string, string[]> }[];
}): Promise<[FileSystemFileHandle]>;

const MAX_FILE_BYTES = 1024 * 1024;
const WORKER_RETRY_MS = 2000;

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

function throwReadError(error: unknown): never {
  const message = hasErrorName(error, "NotFoundError")
    ? "The file has been moved or deleted. Export it again, or choose the new file."
    : "The browser can’t open the file. Choose it again.";
  throw new Error(message, { cause: error });
}

/** A `File` is unreadable once the file on disk changes, so each read asks `handle` for a new one. */
async function readBytes(handle: FileSystemFileHandle): Promise<ArrayBuffer> {
  const file = await handle.getFile().catch(throwReadError);
  if (file.size > MAX_FILE_BYTES) {
    throw new Error("The file is over 1 MB. Choose the XML file of a single game.");
  }
  return file.arrayBuffer().catch(throwReadError);
}

async function pickFile(): Promise<WatchedFile | null> {
  try {
    const [handle] = await showOpenFilePicker({
      // The picker reopens in the directory that was last used with this id.
      id: "press-box",
      types: [{ description: "Game file", accept: { "text/xml": [".xml"] } }],
    });
    return { name: handle.name, readBytes: () => readBytes(handle) };
  } catch (error) {
    if (hasErrorName(error, "AbortError")) return null;
    throw error;
  }
}

/**
 * After five minutes in the background, Chrome runs a page's timers once a minute, and may freeze
 * the page. It throttles no worker's timers, and freezes no page that holds a Web Lock.
 */
function startTicker(onTick: () => void): () => void {
  let worker: Worker;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  function startWorker() {
    worker = new Worker(new URL("./tickWorker", window.location.href));
    worker.onmessage = onTick;
    // The worker's script cannot load during an outage.
    worker.onerror = () => {
      onTick();
      retryTimer = setTimeout(startWorker, WORKER_RETRY_MS);
    };
  }
  startWorker();

  let releaseLock: () => void;
  const lockRelease = new Promise<void>((resolve) => (releaseLock = resolve));
  void navigator.locks.request("chalkline.press-box", { mode: "shared" }, () => lockRelease);

  return () => {
    clearTimeout(retryTimer);
    worker.onerror = null;
    worker.terminate();
    releaseLock();
  };
}

export const fileWatcher: FileWatcher | null =
  "showOpenFilePicker" in window ? { pickFile, startTicker } : null;
