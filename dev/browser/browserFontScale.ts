import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web builds Text and TextInput with `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** Simulates a phone's text size setting, which react-native-web does not have. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
