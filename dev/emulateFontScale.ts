import { Dimensions } from 'react-native';

import type { PreviewStore } from './previewStore';

// Browsers have no system text size, and React Native for Web ignores the props that limit it.
// This module applies both to the DOM, so that layouts can be inspected with large text.

// A Modal renders outside the root element.
const TEXT_SELECTOR =
  ':is(#root, [aria-modal]) :is([dir="auto"], input:not(.picker-input), textarea)';
const SCALED_ATTRIBUTE = 'data-font-scaled';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Reads the limit from the props of the Text or TextInput, which never reach the DOM. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1] ?? null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleTextElements(fontScale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} span`),
  ];
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  if (fontScale === 1) {
    return;
  }
  // Nested text inherits its size, so every size is read before any is written.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--line-height', scaledLineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Keeps the rendered text and `Dimensions.get('window').fontScale` at the `fontScale` option. */
export function emulateFontScale(store: PreviewStore): void {
  const getFontScale = () => store.getState().options.fontScale;
  const observer = new MutationObserver(() => scaleTextElements(getFontScale()));

  function applyFontScale() {
    observer.disconnect();
    if (getFontScale() !== 1) {
      observer.observe(document.body, { childList: true, subtree: true });
    }
    scaleTextElements(getFontScale());
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  // Registered before the app renders, so the app's own listeners receive the changed value.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getFontScale();
  });
  // The first read measures the window, which would reset fontScale if it came later.
  Dimensions.get('window');
  applyFontScale();
  store.subscribe((state, previousState) => {
    if (state.options.fontScale !== previousState.options.fontScale) {
      applyFontScale();
    }
  });
}
