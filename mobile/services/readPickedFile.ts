import { File } from "expo-file-system";

/** Reads the file that the document picker returned at `uri`. */
export function readPickedFile(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}
