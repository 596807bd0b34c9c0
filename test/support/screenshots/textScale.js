// Runs in the page. react-native-web ignores the system text size, so this
// enlarges each text element as a phone would, within its component's limit.

/* global document, getComputedStyle, MutationObserver */

(() => {
  const TEXT_SELECTOR = '[class*="css-text"]';
  const originalStyles = new Map();
  let fontScale = 1;

  /** The limit is a prop that never reaches the DOM, so it is read from React. */
  function findMaxFontScale(element) {
    const key = Object.keys(element).find(key => key.includes('reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function restoreText() {
    for (const [element, style] of originalStyles)
      Object.assign(element.style, style);
    originalStyles.clear();
  }

  function computeScaledStyle(element) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight:
        lineHeight === 'normal' ? '' : `calc(${lineHeight} * ${scale})`,
    };
  }

  function scaleText() {
    restoreText();
    if (fontScale === 1) return;
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    // Nested text inherits its size, so every read precedes the first write.
    const scaledStyles = elements.map(computeScaledStyle);
    elements.forEach((element, index) => {
      const { fontSize, lineHeight } = element.style;
      originalStyles.set(element, { fontSize, lineHeight });
      Object.assign(element.style, scaledStyles[index]);
    });
  }

  globalThis.setTextScale = scale => {
    fontScale = scale;
    scaleText();
  };
  new MutationObserver(scaleText).observe(document, {
    subtree: true,
    childList: true,
  });
})();
