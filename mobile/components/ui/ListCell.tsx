/** Phones use FlashList's own cell. */
export const ListCell = undefined;
