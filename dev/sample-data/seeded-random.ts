import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const FRACTION_RESOLUTION = 2 ** 30;

export class SeededRandom {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first outputs of nearby seeds are similar.
    this.generator.unsafeJump?.();
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, this.generator);
  }

  /** In [0, 1). */
  nextFraction(): number {
    return this.nextInteger(0, FRACTION_RESOLUTION - 1) / FRACTION_RESOLUTION;
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextUuid(): string {
    return 'xx-x-x-x-xxx'.replace(/x/g, () =>
      this.nextInteger(0, 0xffff).toString(16).padStart(4, '0'),
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }
}
