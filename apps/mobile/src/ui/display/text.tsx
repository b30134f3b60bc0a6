import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  usePalette,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

/** Large text grows less than body text, as it does in the system's own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Uses tabular numerals. */
  isFigure?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isFigure,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isFigure && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
