import {useNavigation} from '@react-navigation/native';

import {itemKinds} from '../constants/itemKinds';
import {getBundledItem} from '../content/bundledItems';
import type {ItemSummary} from '../domain/records';

type ItemReference = Pick<ItemSummary, 'id' | 'kind'>;

/** A schedule template has nowhere to keep its checks, so it is customized before it is played. */
export function isScheduleTemplate({id, kind}: ItemReference): boolean {
  return kind === 'schedule' && getBundledItem(id) !== undefined;
}

export function useItemNavigation() {
  const navigation = useNavigation();

  const editItem = ({id, kind}: ItemReference) =>
    navigation.navigate('ItemEditor', {kind, itemId: id});

  const openItem = (item: ItemReference) =>
    isScheduleTemplate(item)
      ? editItem(item)
      : navigation.navigate(itemKinds[item.kind].playerRoute, {
          itemId: item.id,
        });

  return {editItem, openItem};
}
