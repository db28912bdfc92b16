import { assignDistinctColors } from './accountColors';

it('replaces a repeated colour with one that is not in the list', () => {
  expect(assignDistinctColors(['teal', 'teal', 'blue'])).toEqual(['teal', 'orange', 'blue']);
});
