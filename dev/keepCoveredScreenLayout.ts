/**
 * A phone keeps the layout of a screen that another covers, but the web stack
 * sets `display: none` on it. A list there then measures its rows as empty, and
 * renders all of them.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
