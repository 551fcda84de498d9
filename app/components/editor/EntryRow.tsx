import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faGripVertical} from '@fortawesome/free-solid-svg-icons/faGripVertical';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faVolumeHigh} from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDialogs} from '../../context/DialogContext';
import type {Entry, ItemKind} from '../../domain/records';
import {useEntryName} from '../../hooks/useEntryName';
import {spacing, touchSizes} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {MenuButton} from '../MenuButton';
import {Thumbnail} from '../Picture';
import {Touchable} from '../Touchable';
import {LinkLabel} from './LinkLabel';

export type EntryDialogType = 'text' | 'picture' | 'recording' | 'link';

interface EntryRowProps {
  kind: ItemKind;
  entry: Entry;
  index: number;
  isLast: boolean;
  onOpenDialog: (type: EntryDialogType) => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

export function EntryRow({
  kind,
  entry,
  index,
  isLast,
  onOpenDialog,
  onMove,
  onRemove,
}: EntryRowProps) {
  const {t} = useTranslation();
  const {confirm} = useDialogs();
  const name = useEntryName(kind, entry.text, index);
  const shownText = entry.text || t('editor.addText');
  const editLabel = t('editor.editEntry', {name});
  const hasRecording = entry.audioId !== null;

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: t('editor.removeTitle', {name}),
      message: t('editor.removeMessage'),
      confirmLabel: t('editor.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onRemove();
    }
  };

  return (
    <Card style={styles.row}>
      <Icon icon={faGripVertical} size={16} color="outline" />
      <Touchable
        aria-label={t('editor.changePictureOf', {name})}
        onPress={() => onOpenDialog('picture')}
        style={styles.picture}>
        <Thumbnail imageId={entry.imageId} />
      </Touchable>
      <View style={styles.details}>
        <Touchable
          aria-label={
            name === shownText ? editLabel : `${editLabel}, ${shownText}`
          }
          onPress={() => onOpenDialog('text')}
          hitSlop={spacing.md}
          style={entry.link ? styles.linkedText : styles.text}>
          <AppText
            variant={kind === 'story' ? 'label' : 'body'}
            weight={kind === 'story' ? 'regular' : 'medium'}
            color={entry.text === '' ? 'secondaryText' : 'text'}
            numberOfLines={4}>
            {shownText}
          </AppText>
        </Touchable>
        {entry.link && <LinkLabel link={entry.link} />}
      </View>
      <IconButton
        variant={hasRecording ? 'filled' : 'tinted'}
        icon={hasRecording ? faVolumeHigh : faMicrophone}
        label={t(hasRecording ? 'editor.editRecording' : 'editor.record', {
          name,
        })}
        onPress={() => onOpenDialog('recording')}
      />
      <MenuButton
        title={name}
        actions={[
          {
            icon: faPen,
            label: t('editor.editText'),
            onPress: () => onOpenDialog('text'),
          },
          {
            icon: faImage,
            label: t('editor.changePicture'),
            onPress: () => onOpenDialog('picture'),
          },
          kind === 'schedule' && {
            icon: faLink,
            label: t(entry.link ? 'editor.link.change' : 'editor.link.add'),
            description: t('editor.link.purpose'),
            onPress: () => onOpenDialog('link'),
          },
          index > 0 && {
            icon: faArrowUp,
            label: t('editor.moveUp'),
            onPress: () => onMove(-1),
          },
          !isLast && {
            icon: faArrowDown,
            label: t('editor.moveDown'),
            onPress: () => onMove(1),
          },
          {
            icon: faTrash,
            label: t('editor.remove'),
            isDestructive: true,
            onPress: confirmRemoval,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.sm,
    paddingRight: 0,
  },
  details: {flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs},
  text: {minHeight: touchSizes.standard, justifyContent: 'center'},
  linkedText: {minHeight: spacing.xxl},
  picture: {marginLeft: spacing.sm},
});
