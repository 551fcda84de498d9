import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Item, ItemKind} from '../../domain/records';
import {useItem} from '../../hooks/useItems';
import {MissingState} from '../MissingState';
import {QueryContent} from '../QueryContent';
import {Screen} from '../Screen';

export type ItemOfKind<Kind extends ItemKind> = Extract<Item, {kind: Kind}>;

export interface ItemLoaderProps<Kind extends ItemKind> {
  kind: Kind;
  itemId: string;
  /** The screen around the loading, error and missing states. */
  Frame?: ComponentType<{title: string; children: ReactNode}>;
  /** Renders the whole screen of the loaded item. */
  children: (item: ItemOfKind<Kind>) => ReactNode;
}

function hasKind<Kind extends ItemKind>(
  item: Item,
  kind: Kind,
): item is ItemOfKind<Kind> {
  return item.kind === kind;
}

/** Loads an item for its player or editor. */
export function ItemLoader<Kind extends ItemKind>({
  kind,
  itemId,
  Frame = Screen,
  children,
}: ItemLoaderProps<Kind>) {
  const {t} = useTranslation();
  const itemKind: ItemKind = kind;
  const itemQuery = useItem(itemId);

  if (itemQuery.data && hasKind(itemQuery.data, kind)) {
    return children(itemQuery.data);
  }
  return (
    <Frame title={t(`items.${itemKind}.name`)}>
      <QueryContent query={itemQuery}>{() => <MissingState />}</QueryContent>
    </Frame>
  );
}
