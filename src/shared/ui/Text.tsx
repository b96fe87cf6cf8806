import {tva} from '@gluestack-ui/utils/nativewind-utils';
import {memoize} from 'es-toolkit';
import {memo, type ReactNode} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import {inks, type Ink} from '../theme/tones';

const variants = {
  hero: 'font-black text-4xl',
  figure: 'font-black text-2xl',
  title: 'font-bold text-xl',
  heading: 'font-bold text-lg',
  strong: 'font-bold text-base',
  body: 'font-normal text-base',
  label: 'font-medium text-sm',
  caption: 'font-normal text-sm',
  small: 'font-medium text-xs',
  section: 'font-bold text-xs uppercase tracking-widest',
};

// Merging classes is most of what a text costs to draw, and the app has few combinations.
const text = memoize(
  tva({base: '', variants: {variant: variants, tone: inks}}),
  {getCacheKey: look => JSON.stringify(look)},
);

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Ink;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = variant === 'caption' || variant === 'section' ? 'muted' : 'ink',
  className,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={text({variant, tone, class: className})}
      {...props}
    />
  );
});
