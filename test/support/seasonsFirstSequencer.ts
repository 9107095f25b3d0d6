import { partition } from "es-toolkit";
import { BaseSequencer } from "vitest/node";

/** Starts the files that load a whole season first, so that the others run during their minutes. */
export class SeasonsFirstSequencer extends BaseSequencer {
  async sort(files) {
    const isSeasonFile = ({ moduleId }) => moduleId.includes("/test/seasons/");
    return partition(await super.sort(files), isSeasonFile).flat();
  }
}
