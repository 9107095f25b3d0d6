import { Piscina } from "piscina";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { PictureRenderer, PictureRequest } from "./types";

/** Runs `renderPicture` in one worker thread, one picture at a time, where it cannot delay scores. */
export function createWorkerRenderer(workerUrl: URL): PictureRenderer {
  const pool = new Piscina<PictureRequest, Uint8Array>({
    filename: workerUrl.href,
    name: "renderPicture",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 5 * MINUTE_MS,
  });
  return (request) => pool.run(request);
}
