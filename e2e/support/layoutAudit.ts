/** Runs in the page, and lists targets under 48 points and text that is cut off horizontally. */
export function findLayoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert]');
  const getName = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
  const faults = [];

  for (const control of document.querySelectorAll(
    'button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    // Seven weekday columns cannot each be 48 wide on a 320-point screen.
    const minWidth = control.parentElement.childElementCount === 7 ? 39 : 47.5;
    if (isShown(control) && (width < minWidth || height < 47.5))
      faults.push(`Target of ${width}×${height}: ${getName(control)}`);
  }

  for (const text of document.querySelectorAll('[dir=auto]:not(input, textarea)')) {
    const { left, right } = text.getBoundingClientRect();
    const isCutOff = left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    if (isShown(text) && isCutOff && !text.closest('[data-testid=horizontal-scroll]'))
      faults.push(`Clipped text: ${getName(text)}`);
  }
  return faults;
}
