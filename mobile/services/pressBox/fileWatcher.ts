import type { FileWatcher } from "@/services/pressBox/types";

/** A phone cannot reach the file of a scoring program on a computer. */
export const fileWatcher: FileWatcher | null = null;
