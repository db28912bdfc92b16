const MAX_BUNDLE_BYTES = 7_000_000;
const APP_MODULE_PATH = '/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|node_modules\/(sql\.js|@signalapp))\//;

/** `modulePaths` are the `sources` of the bundle's source map, rooted at the project. */
export function findBundleProblems(sizeBytes: number, modulePaths: readonly string[]): string[] {
  const problems = modulePaths
    .filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path))
    .map((path) => `Development module in the bundle: path=${path}`);
  // Paths in another form would let every development module pass.
  if (!modulePaths.includes(APP_MODULE_PATH)) {
    problems.push(`Module missing from the source map: path=${APP_MODULE_PATH}`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`Bundle too large: sizeBytes=${sizeBytes}, maxBytes=${MAX_BUNDLE_BYTES}`);
  }
  return problems;
}
