/** Small enough that a chunk of parsed rows takes tens of milliseconds on a slow phone. */
export const CHUNK_SIZE = 1000;

/** Lets the screen paint and handle touches between two parts of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** `items.map(mapItem)` that yields after each full chunk. A short list never yields. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const chunks: Result[][] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    chunks.push(items.slice(start, start + CHUNK_SIZE).map((item) => mapItem(item)));
    if (start + CHUNK_SIZE <= items.length) await yieldToEventLoop();
  }
  return chunks.flat();
}

/** `items.filter(isKept)` that yields as `mapInChunks` does. */
export async function filterInChunks<Item>(
  items: readonly Item[],
  isKept: (item: Item) => boolean,
): Promise<Item[]> {
  const flags = await mapInChunks(items, isKept);
  return items.filter((_, index) => flags[index]);
}
