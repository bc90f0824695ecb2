import { createTimeSlicer } from '../utils/scheduling';

export interface ProgressOptions {
  /** Receives the completed fraction, from 0 to 1, whenever long work yields to the UI. */
  onProgress?: (fraction: number) => void;
}

export type SlicedMapper = <Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, itemNumber: number) => Result,
) => Promise<Result[]>;

/**
 * Returns an `Array.map` that yields to the UI. `totalCount` is the item count of all its calls
 * together, and `itemNumber` counts from 1 across them.
 */
export function createSlicedMapper(totalCount: number, options: ProgressOptions): SlicedMapper {
  const slicer = createTimeSlicer();
  let itemNumber = 0;
  return async (items, mapItem) => {
    const results = [];
    for (const item of items) {
      itemNumber += 1;
      results.push(mapItem(item, itemNumber));
      if (slicer.isSliceExpired()) {
        options.onProgress?.(itemNumber / totalCount);
        await slicer.yieldToEventLoop();
      }
    }
    return results;
  };
}

export function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, itemNumber: number) => Result,
  options: ProgressOptions = {},
): Promise<Result[]> {
  return createSlicedMapper(items.length, options)(items, mapItem);
}

/** Returns a function to await after each step of asynchronous work, with its item count. */
export function createProgressCounter(
  totalCount: number,
  options: ProgressOptions,
): (itemCount: number) => Promise<void> {
  const slicer = createTimeSlicer();
  let completedCount = 0;
  return async itemCount => {
    completedCount += itemCount;
    if (slicer.isSliceExpired()) {
      options.onProgress?.(completedCount / totalCount);
      await slicer.yieldToEventLoop();
    }
  };
}
