import { StyleSheet, View } from "react-native";

import type { ImageUpload } from "@/components/editor/useImageUpload";
import { HeroImage } from "@/components/news/HeroImage";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";

interface HeroImageFieldProps {
  articleId: string | undefined;
  hasImage: boolean;
  imageUrl: string | null;
  upload: ImageUpload;
  onRemove: () => void;
}

export function HeroImageField({
  articleId,
  hasImage,
  imageUrl,
  upload,
  onRemove,
}: HeroImageFieldProps) {
  const { isUploading, errorMessage, chooseImage } = upload;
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
          isLoading={isUploading}
          onPress={chooseImage}
          style={styles.button}
        />
        {hasImage && (
          <IconButton icon="trash-outline" label="Remove picture" color="loss" onPress={onRemove} />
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
