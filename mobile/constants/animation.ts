export const NATIVE_DRIVER = { useNativeDriver: true };

export const MODAL_ANIMATION = "fade";
