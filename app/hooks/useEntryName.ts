import {useTranslation} from 'react-i18next';

import type {ItemKind} from '../domain/records';

/** What labels call an entry: its caption, or "Step 3" if it has none. Pages always go by number. */
export function useEntryName(
  kind: ItemKind,
  text: string,
  index: number,
): string {
  const {t} = useTranslation();

  return kind === 'story' || text === ''
    ? t(`items.${kind}.entryName`, {number: index + 1})
    : text;
}
