export interface Random {
  /** From `minimum` inclusive to `maximum` exclusive. */
  drawNumber(minimum: number, maximum: number): number;
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  drawCode(alphabet: string, length: number): string;
}

/** Mulberry32. It uses integer arithmetic only, so a seed gives the same values on every engine. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1);

  function drawNumber(minimum: number, maximum: number): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return minimum + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  }

  function drawInteger(minimum: number, maximum: number): number {
    return Math.floor(drawNumber(minimum, maximum + 1));
  }

  function drawItem<Item>(items: ArrayLike<Item>): Item {
    const item = items[drawInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('drawItem requires items.length > 0');
    return item;
  }

  return {
    drawNumber,
    drawInteger,
    drawItem,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawCode: (alphabet, length) => Array.from({ length }, () => drawItem(alphabet)).join(''),
  };
}
