/** A seeded xorshift32 generator, so that a training run can be repeated. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = 1 + (Math.imul(seed + 1, 0x9e3779b1) >>> 2);
  }

  sampleUniform(min = 0, max = 1): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return min + ((max - min) * (this.state >>> 0)) / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  sampleInteger(min: number, max: number): number {
    return Math.floor(this.sampleUniform(min, max + 1));
  }

  sampleBoolean(probability: number): boolean {
    return this.sampleUniform() < probability;
  }

  sampleItem<T>(items: ArrayLike<T>): T {
    return items[this.sampleInteger(0, items.length - 1)] as T;
  }

  sampleString(characters: string, minLength: number, maxLength = minLength): string {
    const length = this.sampleInteger(minLength, maxLength);
    return Array.from({ length }, () => this.sampleItem(characters)).join("");
  }

  shuffleItems<T>(items: T[]): T[] {
    return items
      .map((item) => ({ item, key: this.sampleUniform() }))
      .sort((a, b) => a.key - b.key)
      .map(({ item }) => item);
  }
}
