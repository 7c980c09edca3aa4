import { Dimensions } from 'react-native';

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React owners. */
function findMaxMultiplier(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
}

/** Scales all text as a phone's text size setting does. The window must keep its size. */
export function emulateFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  const scaledElements = new WeakSet();

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = Math.min(fontScale, findMaxMultiplier(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
