import { createByteWriter } from './createByteWriter';

describe('createByteWriter', () => {
  it('keeps every byte when a later chunk exceeds the estimate', () => {
    const writer = createByteWriter(Uint8Array.of(1));

    writer.append(Uint8Array.of(2), 0.5);
    writer.append(Uint8Array.of(3, 4, 5, 6, 7, 8), 1);

    expect([...writer.getBytes()]).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });
});
