export const NATIVE_DRIVER = { useNativeDriver: false };

/** A modal that fades out keeps the keyboard focus trapped until it is gone. */
export const MODAL_ANIMATION = "none";
