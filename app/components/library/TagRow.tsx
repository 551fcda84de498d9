import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDialogs} from '../../context/DialogContext';
import {includesTag} from '../../domain/library';
import type {Tag} from '../../domain/records';
import {useDeleteTag, useRenameTag} from '../../hooks/useTags';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Thumbnail} from '../Picture';
import {RenameDeleteMenu} from './RenameDeleteMenu';

interface TagRowProps {
  tag: Tag & {imageIds: string[]};
  /** Renaming the tag to one of these combines the two. */
  tagNames: string[];
}

export function TagRow({tag, tagNames}: TagRowProps) {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  const {mutate: renameTag} = useRenameTag();
  const {mutate: deleteTag} = useDeleteTag();

  const confirmMerge = (name: string) =>
    confirm({
      title: t('library.tags.mergeTitle', {name}),
      message: t('library.tags.mergeMessage'),
      confirmLabel: t('library.tags.mergeConfirm'),
    });

  const saveName = async (name: string, onSuccess: () => void) => {
    const isMerge =
      includesTag(tagNames, name) && !includesTag([tag.name], name);
    if (!isMerge || (await confirmMerge(name))) {
      renameTag({id: tag.id, name}, {onSuccess});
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
      <RenameDeleteMenu
        name={tag.name}
        renameTitle={t('library.tags.rename')}
        deleteMessage={t('library.tags.deleteMessage')}
        onRename={saveName}
        onDelete={() => deleteTag(tag.id)}
      />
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
