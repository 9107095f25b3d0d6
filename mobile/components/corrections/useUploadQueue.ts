import type { UpdateResult } from "@chalkline/core/schemas/feed";
import type { Sport } from "@chalkline/core/games/sports";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { readPickedFile } from "@/services/readPickedFile";
import { useUploadPressBoxFileMutation } from "@/slices/corrections";
import { getErrorMessage, isApiError, isUnreachableError } from "@/utils/apiError";

export interface Upload {
  uri: string;
  name: string;
  /** Absent until the server has accepted or rejected the file. */
  result?: UpdateResult;
}

/** The press-box files that an admin has chosen, and what became of each. */
export function useUploadQueue() {
  const [uploadPressBoxFile] = useUploadPressBoxFileMutation();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const pendingUploads = uploads.filter((upload) => !upload.result);

  async function chooseFiles() {
    setErrorMessage(null);
    try {
      const { assets } = await getDocumentAsync({
        type: ["text/xml", "application/xml"],
        multiple: true,
        base64: false,
      });
      const chosenFiles = (assets ?? []).map(({ uri, name }) => ({ uri, name }));
      setUploads((current) => [...chosenFiles, ...current]);
    } catch {
      setErrorMessage("Those files couldn’t be opened. Choose them again.");
    }
  }

  async function sendFile(uri: string, sport: Sport): Promise<UpdateResult | undefined> {
    try {
      const bytes = await readPickedFile(uri);
      const { results } = await uploadPressBoxFile({ sport, bytes }).unwrap();
      return results[0];
    } catch (error) {
      if (isUnreachableError(error) || (isApiError(error) && error.status === 401)) throw error;
      return { gameId: null, outcome: "rejected", reason: getErrorMessage(error) };
    }
  }

  /** If the server cannot be reached or the session has expired, the remaining files stay pending. */
  async function uploadPendingFiles(sport: Sport) {
    setErrorMessage(null);
    setIsUploading(true);
    try {
      for (const { uri } of pendingUploads) {
        const result = await sendFile(uri, sport);
        setUploads((current) =>
          current.map((upload) => (upload.uri === uri ? { ...upload, result } : upload)),
        );
      }
    } catch (error) {
      if (isUnreachableError(error)) setErrorMessage(getErrorMessage(error));
    }
    setIsUploading(false);
  }

  function removeUpload(uri: string) {
    setUploads((current) => current.filter((upload) => upload.uri !== uri));
  }

  return {
    uploads,
    pendingCount: pendingUploads.length,
    isUploading,
    errorMessage,
    chooseFiles,
    uploadPendingFiles,
    removeUpload,
  };
}
