export const NATIVE_DRIVER = { useNativeDriver: false };
