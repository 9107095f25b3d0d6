/** In a browser, the document picker returns a blob URL. */
export async function readPickedFile(uri: string): Promise<ArrayBuffer> {
  const response = await fetch(uri);
  return response.arrayBuffer();
}
