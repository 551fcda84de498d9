import {yupResolver} from '@hookform/resolvers/yup';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';

import {MAX_CAPTION_LENGTH} from '../../constants/limits';
import {parseStepList} from '../../domain/parseStepList';
import type {Entry} from '../../domain/records';
import {suggestImage} from '../../domain/suggestImage';
import {countCodePoints, truncateText} from '../../domain/text';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useLibraryImages} from '../../hooks/useLibraryImages';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {FormTextField} from '../FormTextField';
import {Thumbnail} from '../Picture';
import {Row} from '../Row';

/** How much of a caption that is too long the error quotes. */
const QUOTED_LENGTH = 20;

function findListError(
  t: TFunction,
  captions: string[],
  maxCount: number,
): string | null {
  const longCaption = captions.find(
    caption => countCodePoints(caption) > MAX_CAPTION_LENGTH,
  );

  if (captions.length === 0) {
    return t('editor.list.empty');
  }
  if (captions.length > maxCount) {
    return t('editor.list.tooMany', {typedCount: captions.length, maxCount});
  }
  if (longCaption !== undefined) {
    return t('editor.list.tooLong', {
      start: truncateText(longCaption, QUOTED_LENGTH),
      limit: MAX_CAPTION_LENGTH,
    });
  }
  return null;
}

interface StepListDialogProps {
  kind: 'schedule' | 'board';
  maxCount: number;
  onAdd: (entries: Pick<Entry, 'text' | 'imageId'>[]) => void;
  onClose: () => void;
}

/** Turns a typed or pasted list into illustrated entries. */
export function StepListDialog({
  kind,
  maxCount,
  onAdd,
  onClose,
}: StepListDialogProps) {
  const {t} = useTranslation();
  const {data: images} = useLibraryImages();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {list: ''},
    resolver: yupResolver(
      object({
        list: string()
          .defined()
          .test((list, {createError}) => {
            const message = findListError(t, parseStepList(list), maxCount);
            // A function keeps yup from interpolating the quoted caption.
            return message === null || createError({message: () => message});
          }),
      }),
    ),
  });
  const list = useWatch({control, name: 'list'});
  const closeDialog = useGuardedClose(formState.isDirty, onClose);

  const entries = useMemo(
    () =>
      parseStepList(list)
        .slice(0, maxCount)
        .map(text => ({
          text,
          imageId: (images && suggestImage(text, images)?.id) ?? null,
        })),
    [list, maxCount, images],
  );

  return (
    <Dialog
      title={t('editor.typeList')}
      onClose={closeDialog}
      ignoresScrimPress
      footer={
        <Button
          label={
            entries.length > 0
              ? t(`items.${kind}.addEntries`, {count: entries.length})
              : t('common.add')
          }
          onPress={handleSubmit(() => onAdd(entries))}
        />
      }>
      <FormTextField
        control={control}
        name="list"
        label={t('editor.list.label')}
        placeholder={t(`items.${kind}.listExample`)}
        multiline
        autoFocus
        style={styles.input}
      />
      {entries.length > 0 && (
        <View style={styles.preview}>
          {entries.map(({text, imageId}, index) => (
            <Row key={index}>
              <Thumbnail imageId={imageId} size={44} />
              <AppText weight="medium" numberOfLines={2} style={styles.caption}>
                {text}
              </AppText>
            </Row>
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {height: 148},
  preview: {gap: spacing.sm},
  caption: {flex: 1},
});
