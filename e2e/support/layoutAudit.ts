// Each function runs in the page on a list of elements, so it can use nothing from this module.

function findSmallTargets(controls) {
  // A virtualized list can unmount a row after the locator has matched it.
  return controls
    .filter((control) => control.isConnected)
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const name = (control.ariaLabel ?? control.textContent).slice(0, 40);
      return Math.min(width, height) < 47.5 ? `Target of ${width}×${height}: ${name}` : [];
    });
}

function findClippedTexts(texts) {
  return texts
    .filter((text) => !text.closest('[data-testid=horizontal-scroll]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => `Clipped text: ${text.textContent.slice(0, 40)}`);
}

function findBrokenWords(texts) {
  const range = document.createRange();
  const getLineTop = (node, index) => {
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    // After a soft hyphen, the first rectangle is the hyphen's.
    return [...range.getClientRects()].at(-1)?.top;
  };

  return texts
    .flatMap((text) => [text, ...text.querySelectorAll('*')])
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node.nodeType === Node.TEXT_NODE)
    .flatMap((node) => {
      // An e-mail address or a URL is never hyphenated, so it may break anywhere.
      const prose = node.data.replace(/\S*(@|\w\.[a-z])\S*/g, (match) => ' '.repeat(match.length));
      return [...prose.matchAll(/[\p{L}\d][\p{L}\d:,.?!”]+/gu)]
        .filter(
          ({ 0: word, index }) =>
            getLineTop(node, index + word.length - 1) > getLineTop(node, index) + 4,
        )
        .map(([word]) => `Broken without a hyphen: ${word} in ${node.data.slice(0, 40)}`);
    });
}

/** Bars stay on screen, so only text that scrolls must reach `minFontSize`. */
function findSmallTexts(texts, minFontSize) {
  const isScrollable = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowY) ||
      isScrollable(element.parentElement));

  return texts
    .filter((text) => /[\p{L}\d]/u.test(text.textContent) && isScrollable(text))
    .filter((text) => parseFloat(getComputedStyle(text).fontSize) < minFontSize)
    .map((text) => `Text of ${getComputedStyle(text).fontSize}: ${text.textContent.slice(0, 40)}`);
}

const SMALLEST_FONT_SIZE = 14;
const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
const TEXTS = '[dir=auto]:not(input, textarea)';
const EXPOSED = ':visible:not([aria-hidden=true], [aria-hidden=true] *, [inert] *)';

/** Lists targets under 48 points, and text that is cut off, broken in mid-word or not scaled. */
export async function findLayoutFaults(page, textScale) {
  const texts = page.locator(TEXTS + EXPOSED);
  return [
    ...(await page.locator(`:is(${CONTROLS})${EXPOSED}`).evaluateAll(findSmallTargets)),
    ...(await texts.evaluateAll(findClippedTexts)),
    ...(await texts.evaluateAll(findBrokenWords)),
    ...(await texts.evaluateAll(findSmallTexts, SMALLEST_FONT_SIZE * textScale)),
  ];
}
