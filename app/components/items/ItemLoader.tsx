import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Item, ItemKind} from '../../domain/records';
import {useItem} from '../../hooks/useItems';
import {EmptyState} from '../EmptyState';
import {PlayerScreen} from '../lock/PlayerScreen';
import {QueryContent} from '../QueryContent';

export type ItemOfKind<Kind extends ItemKind> = Extract<Item, {kind: Kind}>;

export interface ItemLoaderProps<Kind extends ItemKind> {
  kind: Kind;
  itemId: string;
  /** Renders the whole screen of the loaded item. */
  children: (item: ItemOfKind<Kind>) => ReactNode;
}

function hasKind<Kind extends ItemKind>(
  item: Item,
  kind: Kind,
): item is ItemOfKind<Kind> {
  return item.kind === kind;
}

/**
 * Loads an item for its player or editor. The loading, error and missing
 * states use a player's frame, so that a locked app can still be unlocked.
 */
export function ItemLoader<Kind extends ItemKind>({
  kind,
  itemId,
  children,
}: ItemLoaderProps<Kind>) {
  const {t} = useTranslation();
  const itemKind: ItemKind = kind;
  const itemQuery = useItem(itemId);

  if (itemQuery.data && hasKind(itemQuery.data, kind)) {
    return children(itemQuery.data);
  }
  return (
    <PlayerScreen title={t(`items.${itemKind}.name`)}>
      <QueryContent query={itemQuery}>
        {() => (
          <EmptyState
            imageIds={['magnifying-glass']}
            title={t('items.missingTitle')}
            message={t('items.missingMessage')}
          />
        )}
      </QueryContent>
    </PlayerScreen>
  );
}
