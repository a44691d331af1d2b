/**
 * A browser scrolls `overflow: hidden` elements to reveal a focused input,
 * which displaces a sheet that is still sliding in. A phone never does.
 */
export const lockClippedViews = () =>
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden'
      ) {
        target.scrollTo(0, 0);
      }
    },
    { capture: true },
  );
