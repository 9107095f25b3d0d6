export const NATIVE_DRIVER = { useNativeDriver: true };
