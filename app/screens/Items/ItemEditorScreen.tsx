import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';

import {ItemEditor} from '../../components/editor/ItemEditor';
import {ItemLoader} from '../../components/items/ItemLoader';
import {getBundledItem} from '../../content/bundledItems';
import {usePreferences} from '../../context/PreferencesContext';
import {useServices} from '../../context/ServicesContext';
import {copyBundledItem, createItem} from '../../domain/items';
import type {Item, ItemKind} from '../../domain/records';

/** Without `itemId` it edits a new item; with a bundled item's id, a new copy of it. */
type Props = StaticScreenProps<{kind: ItemKind; itemId?: string}>;

export function ItemEditorScreen({route}: Props) {
  const {kind, itemId} = route.params;
  const bundledItem = itemId === undefined ? undefined : getBundledItem(itemId);

  if (itemId === undefined || bundledItem) {
    return <NewItemEditor kind={kind} original={bundledItem} />;
  }
  return (
    <ItemLoader kind={kind} itemId={itemId}>
      {item => <ItemEditor item={item} isNew={false} />}
    </ItemLoader>
  );
}

function NewItemEditor({kind, original}: {kind: ItemKind; original?: Item}) {
  const {ids} = useServices();
  const {activeLearnerId: learnerId, defaultFormat} =
    usePreferences().preferences;
  const [item] = useState(() =>
    original
      ? copyBundledItem(original, learnerId, () => ids.createId())
      : createItem(kind, {id: ids.createId(), learnerId, defaultFormat}),
  );

  return <ItemEditor item={item} isNew />;
}
