import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { TYPOGRAPHY } from '../constants/typography';
import { useFontScale } from '../hooks/useFontScale';
import { Text, type TextProps } from './Text';

const SEPARATOR = ' · ';

type SeparatedTextProps = Omit<TextProps, 'children' | 'onLayout'> & {
  /** A last part, set as a secondary caption. */
  note?: string | null;
  children: string;
};

/** Text whose parts are joined by " · ". If they exceed one line, each starts its own, so no line ends in a dot. */
export function SeparatedText({ note, ...textProps }: SeparatedTextProps) {
  const hasSeveralParts = Boolean(note) || textProps.children.includes(SEPARATOR);
  return hasSeveralParts ? <MeasuredText {...textProps} note={note} /> : <Text {...textProps} />;
}

function MeasuredText({ variant = 'body', note, children, ...textProps }: SeparatedTextProps) {
  const fontScale = useFontScale();
  const layoutKey = [useWindowDimensions().width, fontScale, children.length, note?.length].join();
  const [wrappedLayoutKey, setWrappedLayoutKey] = useState<string | null>(null);
  const separator = layoutKey === wrappedLayoutKey ? '\n' : SEPARATOR;

  function detectWrapping({ nativeEvent }: LayoutChangeEvent): void {
    const lineCount = Math.round(nativeEvent.layout.height / (TYPOGRAPHY[variant].lineHeight * fontScale));
    if (lineCount > 1) {
      setWrappedLayoutKey(layoutKey);
    }
  }

  // The key remounts the text, because onLayout fires only for a frame that is new or has changed.
  return (
    <Text key={layoutKey} {...textProps} variant={variant} onLayout={detectWrapping}>
      {children.replaceAll(SEPARATOR, separator)}
      {note ? <Text variant="caption" color="textSecondary">{`${separator}${note}`}</Text> : null}
    </Text>
  );
}
