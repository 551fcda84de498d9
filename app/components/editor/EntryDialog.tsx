import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {itemKinds} from '../../constants/itemKinds';
import type {Entry, ItemKind} from '../../domain/records';
import {suggestImage} from '../../domain/suggestImage';
import {createTextSchema} from '../../hooks/createTextSchema';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useLibraryImages} from '../../hooks/useLibraryImages';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {FormTextField} from '../FormTextField';
import {ListRow} from '../ListRow';
import {Thumbnail} from '../Picture';
import {PictureField} from '../PictureField';
import {StoryHints} from '../storyCoach/StoryHints';

interface EntryDialogProps {
  kind: ItemKind;
  entries: Entry[];
  /** The entry to edit; `entries.length` edits a new one. */
  index: number;
  onSave: (fields: Pick<Entry, 'text' | 'imageId'>) => void;
  onClose: () => void;
}

/** Edits one entry's words and picture. */
export function EntryDialog({
  kind,
  entries,
  index,
  onSave,
  onClose,
}: EntryDialogProps) {
  const {t} = useTranslation();
  const {maxTextLength} = itemKinds[kind];
  const isStory = kind === 'story';
  const entry = entries.at(index);

  const {control, handleSubmit, formState} = useForm({
    defaultValues: {text: entry?.text ?? '', imageId: entry?.imageId ?? null},
    resolver: yupResolver(
      object({
        imageId: string().nullable().defined(),
        text: createTextSchema(t, maxTextLength).when('imageId', {
          is: null,
          then: schema => schema.required(t('validation.entryRequired')),
        }),
      }),
    ),
  });
  const text = useWatch({control, name: 'text'});
  const {value: imageId, onChange: setImageId} = useController({
    control,
    name: 'imageId',
  }).field;
  const closeDialog = useGuardedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit(values => onSave(values));

  const pageTexts = entries.map(page => page.text);
  pageTexts[index] = text;

  return (
    <Dialog
      title={t(`items.${kind}.entryName`, {number: index + 1})}
      onClose={closeDialog}
      ignoresScrimPress
      footer={<Button label={t('common.done')} onPress={submitForm} />}>
      <FormTextField
        control={control}
        name="text"
        label={t(`items.${kind}.entryText`)}
        characterLimit={maxTextLength}
        multiline={isStory}
        autoFocus
        returnKeyType={isStory ? 'default' : 'done'}
        onSubmitEditing={isStory ? undefined : () => submitForm()}
      />
      {isStory && <StoryHints pageTexts={pageTexts} pageIndex={index} />}
      {imageId === null && (
        <PictureSuggestion text={text} onAccept={setImageId} />
      )}
      <PictureField imageId={imageId} onChange={setImageId} />
    </Dialog>
  );
}

function PictureSuggestion({
  text,
  onAccept,
}: {
  text: string;
  onAccept: (imageId: string) => void;
}) {
  const {t} = useTranslation();
  const {data: images} = useLibraryImages();
  const image = useMemo(
    () => images && suggestImage(text, images),
    [text, images],
  );

  return (
    image && (
      <ListRow
        leading={<Thumbnail imageId={image.id} />}
        label={t('editor.usePicture')}
        description={t('editor.suggestedPicture', {name: image.name})}
        onPress={() => onAccept(image.id)}
      />
    )
  );
}
