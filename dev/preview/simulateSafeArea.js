/**
 * Makes the page report a phone's safe area. `insets` is `top,bottom` in
 * points, as in `?insets=47,34`, or null to keep the browser's own values.
 * CSS cannot set `env()`, so the rule overrides the elements that read it.
 */
export const simulateSafeArea = insets => {
  if (!insets) {
    return;
  }
  const [top, bottom = 0] = insets.split(',').map(Number);
  const style = document.createElement('style');
  style.textContent = `[style*='safe-area-inset-top'] {
    padding-top: ${top}px !important;
    padding-bottom: ${bottom}px !important;
  }`;
  document.head.append(style);
};
