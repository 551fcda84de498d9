import {AppText, type AppTextProps} from '../AppText';

/** A caption with more characters than this is set in the next smaller style. */
const SHORT_CAPTION_LENGTH = 22;

const smallerVariants = {
  heading: 'title',
  title: 'subtitle',
  subtitle: 'label',
  label: 'caption',
  caption: 'caption',
} as const;

interface FittedCaptionProps extends AppTextProps {
  variant: keyof typeof smallerVariants;
  children: string;
}

/** A caption on a card of fixed size. It shrinks so that the picture keeps its room. */
export function FittedCaption({
  variant,
  children,
  ...textProps
}: FittedCaptionProps) {
  return (
    <AppText
      variant={
        children.length > SHORT_CAPTION_LENGTH
          ? smallerVariants[variant]
          : variant
      }
      weight="semibold"
      numberOfLines={4}
      adjustsFontSizeToFit
      minimumFontScale={0.6}
      maxFontSizeMultiplier={1.5}
      {...textProps}>
      {children}
    </AppText>
  );
}
