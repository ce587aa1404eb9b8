import { Dimensions } from 'react-native';
import { TYPOGRAPHY } from '../../../src/constants/typography';

/** react-native-web writes a text variant as an inline style, by which these rules select it. */
function buildScaledRules(fontScale: number): string {
  const textRules = Object.values(TYPOGRAPHY).map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * fontScale}px !important;
        line-height: ${lineHeight * fontScale}px !important;
      }`,
  );
  const inputRule = `input, textarea { font-size: ${TYPOGRAPHY.control.fontSize * fontScale}px !important; }`;
  return [...textRules, inputRule].join('\n');
}

/** Imitates the phone's text size setting, which react-native-web lacks. Call it before the app renders. */
export function createFontScaleSetter(): (fontScale: number) => void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  let currentFontScale = 1;
  // This is the first listener, so those of useWindowDimensions receive the changed value.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = currentFontScale;
  });

  return fontScale => {
    currentFontScale = fontScale;
    styleElement.textContent = fontScale === 1 ? '' : buildScaledRules(fontScale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
