import { imageUploadSchema } from "@chalkline/core/schemas/news";
import { useState } from "react";

import { pickImageAsBase64 } from "@/services/imagePicker";
import { useUploadImageMutation } from "@/slices/adminNews";
import type { DraftKey } from "@/slices/drafts";
import { getErrorMessage } from "@/utils/apiError";

/** Picks and uploads a draft's picture. An editor that is reopened meanwhile sees `isUploading`. */
export function useImageUpload(draftKey: DraftKey, onUploaded: (imageId: string) => void) {
  const [uploadImage, { isLoading }] = useUploadImageMutation({ fixedCacheKey: draftKey });
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickAndUploadImage() {
    const base64 = await pickImageAsBase64();
    if (base64 === null) return;
    const upload = imageUploadSchema.safeParse({ base64 });
    setErrorMessage(upload.error?.issues[0]?.message);
    if (upload.success) onUploaded((await uploadImage(upload.data).unwrap()).imageId);
  }

  function chooseImage() {
    pickAndUploadImage().catch((error) => setErrorMessage(getErrorMessage(error)));
  }

  return { isUploading: isLoading, errorMessage, chooseImage };
}

export type ImageUpload = ReturnType<typeof useImageUpload>;
