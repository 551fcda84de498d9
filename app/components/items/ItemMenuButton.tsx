import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {faFilePdf} from '@fortawesome/free-solid-svg-icons/faFilePdf';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getBundledItem} from '../../content/bundledItems';
import {useToast} from '../../context/ToastContext';
import {appendTitleSuffix} from '../../domain/items';
import type {ItemSummary} from '../../domain/records';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useItemNavigation} from '../../hooks/useItemNavigation';
import {useDeleteItem, useDuplicateItem} from '../../hooks/useItems';
import {useLearners} from '../../hooks/useLearners';
import {CopyToDialog} from '../learners/CopyToDialog';
import {MenuButton} from '../MenuButton';
import type {MenuAction} from '../MenuDialog';
import {ShareItemDialog} from '../shareFile/ShareItemDialog';

type MenuItem = Pick<ItemSummary, 'id' | 'kind' | 'title' | 'learnerId'>;

/** Edit (or Customize) and Export, which lists and players both offer. */
export function useItemActions(item: MenuItem): MenuAction[] {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {editItem} = useItemNavigation();

  return [
    {
      icon: faPen,
      label: t(getBundledItem(item.id) ? 'items.customize' : 'common.edit'),
      onPress: () => editItem(item),
    },
    {
      icon: faFilePdf,
      label: t('items.export'),
      description: t('items.exportDescription'),
      onPress: () => navigation.navigate('Export', {itemId: item.id}),
    },
  ];
}

export function BasicItemMenuButton({
  item,
  variant,
}: {
  item: MenuItem;
  variant?: 'header';
}) {
  return (
    <MenuButton
      variant={variant}
      title={item.title}
      actions={useItemActions(item)}
    />
  );
}

export function OwnItemMenuButton({item}: {item: MenuItem}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const confirmDelete = useConfirmDelete();
  const itemActions = useItemActions(item);
  const {data: learners = []} = useLearners();
  const {mutate: duplicateItem} = useDuplicateItem();
  const {mutate: deleteItem} = useDeleteItem();
  const [openDialog, setOpenDialog] = useState<'share' | 'copyTo' | null>(null);
  const {id, title, learnerId} = item;

  return (
    <>
      <MenuButton
        title={title}
        actions={[
          ...itemActions,
          {
            icon: faShareNodes,
            label: t('items.share'),
            description: t('items.shareDescription'),
            onPress: () => setOpenDialog('share'),
          },
          {
            icon: faCopy,
            label: t('items.duplicate'),
            onPress: () =>
              duplicateItem({
                id,
                learnerId,
                title: appendTitleSuffix(title, t('items.copySuffix')),
              }),
          },
          learners.length > 0 && {
            icon: faUsers,
            label: t('learners.copyTo'),
            onPress: () => setOpenDialog('copyTo'),
          },
          {
            icon: faTrash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: async () => {
              if (await confirmDelete(title)) {
                deleteItem(id);
              }
            },
          },
        ]}
      />
      {openDialog === 'share' && (
        <ShareItemDialog
          itemId={id}
          title={title}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'copyTo' && (
        <CopyToDialog
          onSelect={(targetLearnerId, name) =>
            duplicateItem(
              {id, title, learnerId: targetLearnerId},
              {onSuccess: () => showToast(t('learners.copied', {name}))},
            )
          }
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
