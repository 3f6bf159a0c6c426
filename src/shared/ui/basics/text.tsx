import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useWording } from '@/shared/hooks';
import {
  fontFamilyOf,
  isLatinScript,
  LARGEST_TEXT_SCALE,
  type Tone,
  usePalette,
  type Weight,
} from '@/shared/theme';

const SIZE_CLASSES = {
  caption: 'text-caption',
  small: 'text-small',
  body: 'text-body',
  lead: 'text-lead',
  title: 'text-title',
  heading: 'text-heading',
  display: 'text-display',
  figure: 'text-figure',
};

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: Weight;
  tone?: Tone;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const { language } = useWording();
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={`${SIZE_CLASSES[size]} ${className}`}
      style={[{ color: palette[tone], fontFamily: fontFamilyOf(language, weight) }, style]}
      {...props}
    />
  );
}

/** Words of another colour inside a `Text`. */
export function Span({ tone, children }: { tone: Tone; children?: ReactNode }): ReactElement {
  return <NativeText style={{ color: usePalette()[tone] }}>{children}</NativeText>;
}

/** The small capitals over a group of rows or a figure. */
export function Caption({
  tone = 'soft',
  className = '',
  ...props
}: Omit<TextProps, 'size' | 'weight'>): ReactElement {
  const isLatin = isLatinScript(useWording().language);
  return (
    <Text
      size={isLatin ? 'caption' : 'small'}
      weight="semibold"
      tone={tone}
      className={`uppercase ${className}`}
      style={isLatin ? { letterSpacing: 0.8 } : undefined}
      {...props}
    />
  );
}

export function GroupHeading({ children, tone }: { children: string; tone?: Tone }): ReactElement {
  return (
    <Caption role="heading" aria-level={2} tone={tone} className="bg-canvas pb-2 pt-4">
      {children}
    </Caption>
  );
}
