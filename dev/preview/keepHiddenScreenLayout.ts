/**
 * A phone keeps the layout of a covered screen or of an inactive tab, and does not draw it. In a
 * browser, React Navigation collapses the first to a size of zero, at which a list mounts all its
 * rows, and goes on drawing the second behind the active tab.
 */
export function keepHiddenScreenLayout(): void {
  const textContent = `
    [aria-hidden='true'][style*='display: none'], [style*='z-index: -1'] > [aria-hidden='true'] {
      display: flex !important;
      content-visibility: hidden;
    }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
