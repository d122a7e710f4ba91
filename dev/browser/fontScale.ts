import { Dimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '@/theme';

declare global {
  interface Window {
    /** Stands in for the phone's text size setting. 1 is the default size. */
    setFontScale: (fontScale: number) => void;
  }
}

/** A greater line height belongs to the logo or a tile, which set `allowFontScaling={false}`. */
const MAX_SCALED_LINE_HEIGHT = 30;

/**
 * Defines `window.setFontScale`. React Native for Web has no font scale and drops the props that
 * limit it, so the limit is read from the line height, which `AppText` omits from capped text.
 */
export function installFontScale(): void {
  let currentScale = 1;
  // This listener is the first, so every `useWindowDimensions` receives the amended object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
  const styleElement = document.head.appendChild(document.createElement('style'));

  window.setFontScale = (fontScale) => {
    currentScale = fontScale;
    styleElement.textContent = `
      :root { --font-scale: ${fontScale}; --scale: ${Math.min(fontScale, COMPACT_FONT_SCALE)} }
      input:not([role=searchbox]), textarea { --scale: ${fontScale} }`;
    scaleStyleRules();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

/** Multiplies every font size and line height that is still in pixels by the element's `--scale`. */
function scaleStyleRules(): void {
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    if (style.lineHeight.endsWith('px')) {
      const isScaled = parseFloat(style.lineHeight) <= MAX_SCALED_LINE_HEIGHT;
      style.setProperty('--scale', isScaled ? 'var(--font-scale)' : '1');
    }
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `calc(${value} * var(--scale))`);
    }
  }
}
