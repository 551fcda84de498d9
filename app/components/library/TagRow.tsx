import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDialogs} from '../../context/DialogContext';
import {includesTag} from '../../domain/library';
import type {Tag} from '../../domain/records';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useDeleteTag, useRenameTag, useTagNames} from '../../hooks/useTags';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {MenuButton} from '../MenuButton';
import {NameDialog} from '../NameDialog';
import {Thumbnail} from '../Picture';

export function TagRow({tag}: {tag: Tag & {imageIds: string[]}}) {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  const confirmDelete = useConfirmDelete();
  const tagNames = useTagNames();
  const {mutate: renameTag} = useRenameTag();
  const {mutate: deleteTag} = useDeleteTag();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = () => setIsRenaming(false);

  const confirmMerge = (name: string) =>
    confirm({
      title: t('library.tags.mergeTitle', {name}),
      message: t('library.tags.mergeMessage'),
      confirmLabel: t('library.tags.mergeConfirm'),
    });

  const saveName = async (name: string) => {
    const isMerge =
      includesTag(tagNames, name) && !includesTag([tag.name], name);
    if (!isMerge || (await confirmMerge(name))) {
      renameTag({id: tag.id, name}, {onSuccess: closeDialog});
    }
  };

  const requestDeletion = async () => {
    if (await confirmDelete(tag.name, t('library.tags.deleteMessage'))) {
      deleteTag(tag.id);
    }
  };

  return (
    <Card style={styles.card}>
      <Thumbnail imageId={tag.imageIds.at(0) ?? null} />
      <View style={styles.text}>
        <AppText weight="semibold">{tag.name}</AppText>
        <AppText variant="label" color="secondaryText">
          {t('library.resultCount', {count: tag.imageIds.length})}
        </AppText>
      </View>
      <MenuButton
        title={tag.name}
        actions={[
          {
            icon: faPen,
            label: t('common.rename'),
            onPress: () => setIsRenaming(true),
          },
          {
            icon: faTrash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {isRenaming && (
        <NameDialog
          title={t('library.tags.rename')}
          label={t('library.naming.name')}
          initialName={tag.name}
          onSave={saveName}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  text: {flex: 1},
});
