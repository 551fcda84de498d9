import type {ViewStyle} from 'react-native';

import {radii, spacing} from './metrics';
import type {Theme} from './theme';

/** The background, border and shadow that cards and tiles share. */
export function createCardSurface({colors}: Theme) {
  return {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.06)',
  } satisfies ViewStyle;
}

/** A card whose picture, text and action are in one row. */
export function createRowCardSurface(theme: Theme) {
  return {
    ...createCardSurface(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  } satisfies ViewStyle;
}
