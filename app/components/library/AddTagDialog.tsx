import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';

import {MAX_NAME_LENGTH} from '../../constants/limits';
import type {ImageEntry} from '../../domain/images';
import {includesTag, suggestTagNames} from '../../domain/library';
import {createTextSchema} from '../../hooks/createTextSchema';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useSetImageTag, useTagNames} from '../../hooks/useTags';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {Dialog} from '../Dialog';
import {FormTextField} from '../FormTextField';

interface AddTagDialogProps {
  image: ImageEntry;
  onClose: () => void;
}

export function AddTagDialog({image, onClose}: AddTagDialogProps) {
  const {t} = useTranslation();
  const {mutate: setTag, isPending} = useSetImageTag(image.id);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name: ''},
    resolver: yupResolver(
      object({
        name: createTextSchema(t, MAX_NAME_LENGTH).required(
          t('library.tags.required'),
        ),
      }),
    ),
  });
  const closeDialog = useGuardedClose(formState.isDirty, onClose);

  const addTag = (name: string) => {
    if (includesTag(image.tags, name)) {
      onClose();
    } else {
      setTag({name, isSet: true}, {onSuccess: onClose});
    }
  };
  const submitForm = handleSubmit(({name}) => addTag(name));

  return (
    <Dialog title={t('library.tags.addTitle')} onClose={closeDialog}>
      <FormTextField
        control={control}
        name="name"
        label={t('library.tags.field')}
        placeholder={t('library.tags.example')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.add')} isBusy={isPending} onPress={submitForm} />
      <TagSuggestions
        control={control}
        currentNames={image.tags}
        onChoose={addTag}
      />
    </Dialog>
  );
}

interface TagSuggestionsProps {
  control: Control<{name: string}>;
  currentNames: string[];
  onChoose: (name: string) => void;
}

function TagSuggestions({
  control,
  currentNames,
  onChoose,
}: TagSuggestionsProps) {
  const {t} = useTranslation();
  const typedText = useWatch({control, name: 'name'});
  const names = suggestTagNames(useTagNames(), currentNames, typedText);

  if (names.length === 0) {
    return null;
  }
  return (
    <View style={styles.suggestions}>
      <AppText
        variant="label"
        weight="semibold"
        color="secondaryText"
        style={styles.heading}>
        {t('library.tags.suggestions')}
      </AppText>
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          trailingIcon={faPlus}
          accessibilityLabel={t('library.tags.addNamed', {name})}
          onPress={() => onChoose(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  heading: {width: '100%'},
});
