import { skipToken } from "@reduxjs/toolkit/query";
import { StyleSheet } from "react-native";

import { InsetBox } from "@/components/admin/InsetBox";
import { HeroImage } from "@/components/news/HeroImage";
import { Text } from "@/components/ui/Text";
import { RADII } from "@/constants/layout";
import { useGetImageQuery } from "@/slices/adminNews";

/** The picture of the newer version of an article, where it differs from the draft's. */
export function ConflictImage({ imageId }: { imageId: string | null | undefined }) {
  const imageUrl = useGetImageQuery(imageId ?? skipToken).currentData?.dataUrl;
  return (
    <InsetBox>
      <Text variant="smallLabel">
        {imageId ? "This version has a different picture" : "This version has no picture"}
      </Text>
      {imageUrl !== undefined && (
        <HeroImage articleId={undefined} url={imageUrl} style={styles.image} />
      )}
    </InsetBox>
  );
}

const styles = StyleSheet.create({
  image: { width: 176, height: 100, borderRadius: RADII.control },
});
