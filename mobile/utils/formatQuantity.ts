const COUNT_FORMAT = new Intl.NumberFormat("en-US");

/** "1 game", "3 games" */
export function formatQuantity(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? noun : pluralNoun}`;
}
