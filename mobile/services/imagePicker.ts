import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

/** Opens the system's photo picker, which needs no permission. Resolves to `null` on cancel. */
export async function pickImageAsBase64(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    base64: true,
    quality: 0.8,
    // Has iOS convert HEIC, which the server does not read, to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.base64 ?? null;
}
