import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for Text and TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** react-native-web drops the font scaling props, so they are read from the React fiber of `element`. */
function findTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] as Fiber | null;
  while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.[name];
}

function getMultiplier(element: Element, fontScale: number): number {
  if (findTextProp(element, 'allowFontScaling') === false) return 1;
  // React Native treats 0 and null as no limit.
  return Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') || Infinity);
}

function scaleLength(cssLength: string, multiplier: number): string {
  return cssLength === 'normal' ? cssLength : `${parseFloat(cssLength) * multiplier}px`;
}

/** Replaces the rules of `styleSheet` with the scaled font size and line height of every text element. */
function scaleText(styleSheet: CSSStyleSheet, fontScale: number): void {
  // The rules are removed first so that getComputedStyle returns unscaled values.
  styleSheet.replaceSync('');
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  const rules = elements.map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const multiplier = getMultiplier(element, fontScale);
    return `[data-text-index="${index}"] {
      font-size: ${scaleLength(fontSize, multiplier)} !important;
      line-height: ${scaleLength(lineHeight, multiplier)} !important;
    }`;
  });
  elements.forEach((element, index) => (element.dataset.textIndex = String(index)));
  styleSheet.replaceSync(rules.join('\n'));
}

/**
 * Emulates the phone's font size setting; call it before the first render. The scaling is linear, as on Android 13.
 * Android 14 and later enlarge big text less, and `adjustsFontSizeToFit` has no effect here.
 */
export function emulateFontScale(fontScale: number): void {
  // react-native-web reports a constant fontScale of 1, in a new object after each resize.
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(styleSheet);
  new MutationObserver(() => scaleText(styleSheet, fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class'],
  });
}
