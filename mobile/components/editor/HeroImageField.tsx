import { imageUploadSchema } from "@chalkline/core/schemas/news";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { HeroImage } from "@/components/news/HeroImage";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { pickImageAsBase64 } from "@/services/imagePicker";
import { useUploadImageMutation } from "@/slices/adminNews";
import { getErrorMessage } from "@/utils/apiError";

interface HeroImageFieldProps {
  articleId: string | undefined;
  hasImage: boolean;
  imageUrl: string | null;
  onChange: (heroImageId: string | null) => void;
}

export function HeroImageField({ articleId, hasImage, imageUrl, onChange }: HeroImageFieldProps) {
  const [uploadImage, { isLoading }] = useUploadImageMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function chooseImage() {
    const base64 = await pickImageAsBase64();
    if (base64 === null) return;
    const upload = imageUploadSchema.safeParse({ base64 });
    setErrorMessage(upload.error?.issues[0]?.message);
    if (upload.success) onChange((await uploadImage(upload.data).unwrap()).imageId);
  }

  return (
    <View style={styles.field}>
      <Text variant="smallLabel">Picture</Text>
      <View style={styles.row}>
        <HeroImage articleId={articleId} url={imageUrl} style={styles.thumbnail} />
        <Button
          label={hasImage ? "Replace" : "Add picture"}
          aria-label={hasImage ? "Replace picture" : undefined}
          icon="image-outline"
          variant="secondary"
          isLoading={isLoading}
          onPress={() =>
            void chooseImage().catch((error) => setErrorMessage(getErrorMessage(error)))
          }
          style={styles.button}
        />
        {hasImage && (
          <IconButton
            icon="trash-outline"
            label="Remove picture"
            color="loss"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  thumbnail: { width: 104, height: 60, borderRadius: RADII.control },
  button: { flexShrink: 1 },
});
