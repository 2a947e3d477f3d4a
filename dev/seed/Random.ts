import {randomInt, randomLcg, randomLogNormal} from 'd3-random';
import {sumBy} from 'es-toolkit';

export type WeightedItems<Item> = readonly (readonly [item: Item, weight: number])[];

/** A reproducible random number generator: equal seeds yield equal sequences. */
export class Random {
  private readonly source: () => number;

  constructor(seed: number) {
    this.source = randomLcg(seed);
  }

  /** Both bounds are inclusive. */
  sampleInteger(min: number, max: number): number {
    return randomInt.source(this.source)(min, max + 1)();
  }

  sampleBoolean(trueProbability: number): boolean {
    return this.source() < trueProbability;
  }

  sampleLogNormal(median: number, sigma: number): number {
    return randomLogNormal.source(this.source)(Math.log(median), sigma)();
  }

  sampleItem<Item>(items: readonly Item[]): Item {
    return this.sampleWeighted(items.map(item => [item, 1]));
  }

  sampleWeighted<Item>(weightedItems: WeightedItems<Item>): Item {
    let remainingWeight = this.source() * sumBy(weightedItems, ([, weight]) => weight);
    for (const [item, weight] of weightedItems) {
      remainingWeight -= weight;
      if (remainingWeight < 0) {
        return item;
      }
    }
    throw new RangeError('weightedItems must contain an item with a positive weight');
  }
}
