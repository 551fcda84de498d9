import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useTranslation} from 'react-i18next';

import {itemKinds} from '../../constants/itemKinds';
import {useLock} from '../../context/LockContext';
import {isPlayable} from '../../domain/items';
import type {Item, ItemKind} from '../../domain/records';
import {useItemNavigation} from '../../hooks/useItemNavigation';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {ItemLoader, type ItemLoaderProps} from '../items/ItemLoader';
import {PlayerScreen} from '../lock/PlayerScreen';

/** Loads an item, and renders its player only if it has enough entries. */
export function PlayableItemLoader<Kind extends ItemKind>({
  children,
  ...loaderProps
}: ItemLoaderProps<Kind>) {
  return (
    <ItemLoader {...loaderProps} Frame={PlayerScreen}>
      {item =>
        isPlayable(item.kind, item.entries.length) ? (
          children(item)
        ) : (
          <DraftNotice item={item} />
        )
      }
    </ItemLoader>
  );
}

function DraftNotice({item}: {item: Item}) {
  const {t} = useTranslation();
  const {isLocked} = useLock();
  const {editItem} = useItemNavigation();

  return (
    <PlayerScreen title={item.title}>
      <EmptyState
        imageIds={[itemKinds[item.kind].symbolImageId]}
        title={t(`items.${item.kind}.unplayableTitle`)}
        message={t(`items.${item.kind}.unplayableMessage`)}>
        {!isLocked && (
          <Button
            icon={faPen}
            label={t('common.edit')}
            onPress={() => editItem(item)}
          />
        )}
      </EmptyState>
    </PlayerScreen>
  );
}
