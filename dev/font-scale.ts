/** Adds the parts of a phone's text size setting that react-native-web lacks. */
import type { ReactNode, Ref } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';

interface WebTextComponent {
  render: (props: TextProps & { dataSet?: object }, ref: Ref<unknown>) => ReactNode;
}

/** Writes the limit that the scaling props set to the attribute `data-max-font-scale`. */
function exposeFontScaleLimit(component: WebTextComponent): void {
  const { render } = component;
  component.render = (props, ref) => {
    const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    return render({ ...props, dataSet: { ...props.dataSet, maxFontScale } }, ref);
  };
}

exposeFontScaleLimit(Text as unknown as WebTextComponent);
exposeFontScaleLimit(TextInput as unknown as WebTextComponent);

let windowFontScale = 1;

// This listener runs before those of `useWindowDimensions`, which receive the same object.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = windowFontScale;
});

function setWindowFontScale(fontScale: number): void {
  windowFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

// Playwright calls this function before it scales the text.
Object.assign(globalThis, { setWindowFontScale });
