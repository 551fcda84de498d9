import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {array, object} from 'yup';

import {MAX_NAME_LENGTH} from '../../constants/limits';
import type {ImageEntry} from '../../domain/images';
import {createTextSchema} from '../../hooks/createTextSchema';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useRenameImages} from '../../hooks/useImageMutations';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../Dialog';
import {FormTextField} from '../FormTextField';
import {Thumbnail} from '../Picture';

interface NameImagesDialogProps {
  /** Pictures that are already stored. */
  images: ImageEntry[];
  /** Receives `images` under their final names. */
  onDone: (images: ImageEntry[]) => void;
}

/** Offers to name new pictures. A field that is left empty keeps its picture's name. */
export function NameImagesDialog({images, onDone}: NameImagesDialogProps) {
  const {t} = useTranslation();
  const {mutate: renameImages, isPending} = useRenameImages();
  const defaultName = t('library.add.defaultName');
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      names: images.map(({name}) => (name === defaultName ? '' : name)),
    },
    resolver: yupResolver(
      object({names: array(createTextSchema(t, MAX_NAME_LENGTH)).defined()}),
    ),
  });
  const skipNaming = useGuardedClose(formState.isDirty, () => onDone(images));
  const isSingle = images.length === 1;
  const isCompact = useIsLandscape() || !isSingle;

  const saveNames = handleSubmit(({names}) => {
    const namedImages = images.map((image, index) => ({
      ...image,
      name: names[index] || image.name,
    }));
    renameImages(namedImages, {onSuccess: () => onDone(namedImages)});
  });

  return (
    <Dialog
      title={t('library.naming.title', {count: images.length})}
      onClose={skipNaming}
      ignoresScrimPress>
      {images.map((image, index) => (
        <View key={image.id} style={[styles.image, isCompact && styles.row]}>
          <Thumbnail imageId={image.id} size={isCompact ? 72 : 148} />
          <FormTextField
            control={control}
            name={`names.${index}`}
            label={
              isSingle
                ? t('library.naming.name')
                : t('library.naming.numberedName', {number: index + 1})
            }
            placeholder={index === 0 ? t('library.naming.example') : undefined}
            characterLimit={MAX_NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={isSingle ? () => saveNames() : undefined}
            containerStyle={isCompact ? styles.rowField : styles.wideField}
          />
        </View>
      ))}
      <AppText variant="label" color="secondaryText">
        {t('library.naming.hint')}
      </AppText>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('library.naming.skip')}
          onPress={skipNaming}
        />
        <Button
          label={t('common.save')}
          isBusy={isPending}
          onPress={saveNames}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  image: {alignItems: 'center', gap: spacing.md},
  row: {flexDirection: 'row'},
  wideField: {alignSelf: 'stretch'},
  rowField: {flex: 1},
});
