import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

declare global {
  interface Window {
    /** Stands in for the phone's text size setting. 1 is the default size. */
    setFontScale: (fontScale: number) => void;
  }
}

const FONT_SCALE = '--font-scale';
const MAX_FONT_SCALE = '--max-font-scale';
const EFFECTIVE_SCALE = `min(var(${FONT_SCALE}), var(${MAX_FONT_SCALE}, infinity))`;

/** Defines `window.setFontScale`. React Native for Web has no font scale of its own. */
export function installFontScale(): void {
  let currentScale = 1;
  // This listener is the first, so every `useWindowDimensions` receives the amended object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
  exposeScaleLimit(Text);
  exposeScaleLimit(TextInput);
  window.setFontScale = (fontScale) => {
    currentScale = fontScale;
    document.documentElement.style.setProperty(FONT_SCALE, String(fontScale));
    scaleStyleRules();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

/** Passes `maxFontSizeMultiplier` and `allowFontScaling`, which the web `component` drops, on to CSS. */
function exposeScaleLimit(component: unknown): void {
  const webText = component as { render: ForwardRefRenderFunction<Text, TextProps> };
  const renderText = webText.render;
  webText.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    if (!maxScale) return renderText(props, ref);
    const limitStyle = { [MAX_FONT_SCALE]: String(maxScale) } as TextStyle;
    return renderText({ ...props, style: [props.style, limitStyle] }, ref);
  };
}

/** Multiplies every font size and line height that is still in pixels by the effective scale. */
function scaleStyleRules(): void {
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `calc(${value} * ${EFFECTIVE_SCALE})`);
    }
  }
}
