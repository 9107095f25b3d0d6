/** A count for each key, and their total. A key takes memory only while its count is not 0. */
export class KeyedCounter {
  totalCount = 0;

  private readonly counts = new Map<string, number>();

  getCount(key: string): number {
    return this.counts.get(key) ?? 0;
  }

  changeCount(key: string, delta: number): void {
    this.totalCount += delta;
    const count = this.getCount(key) + delta;
    if (count === 0) this.counts.delete(key);
    else this.counts.set(key, count);
  }
}
