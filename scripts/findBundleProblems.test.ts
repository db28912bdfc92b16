import { findBundleProblems } from './findBundleProblems';

it('accepts a bundle at the size limit, with a library directory named test', () => {
  expect(findBundleProblems(7_000_000, ['/src/App.tsx', '/node_modules/x/test/a.js'])).toEqual([]);
});

it.each(['/dev/demoLogin.ts', '/test/nodeCrypto.ts', '/node_modules/sql.js/dist/sql.js'])(
  'reports %s',
  (path) => {
    expect(findBundleProblems(1, ['/src/App.tsx', path])).toEqual([
      `Development module in the bundle: path=${path}`,
    ]);
  },
);

it('reports a bundle over 7 MB', () => {
  expect(findBundleProblems(7_000_001, ['/src/App.tsx'])).toEqual([
    'Bundle too large: sizeBytes=7000001, maxBytes=7000000',
  ]);
});

it('reports module paths that are not rooted at the project', () => {
  expect(findBundleProblems(1, ['src/App.tsx'])).toEqual([
    'Module missing from the source map: path=/src/App.tsx',
  ]);
});
