import {yupResolver} from '@hookform/resolvers/yup';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useServices} from '../../context/ServicesContext';
import type {Learner} from '../../domain/records';
import {createTextSchema} from '../../hooks/createTextSchema';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useGuardedClose} from '../../hooks/useDiscardGuard';
import {useDeleteLearner, useSaveLearner} from '../../hooks/useLearners';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../Dialog';
import {FormTextField} from '../FormTextField';
import {PictureField} from '../PictureField';

interface LearnerDialogProps {
  /** Null adds a learner. */
  learner: Learner | null;
  onClose: () => void;
}

export function LearnerDialog({learner, onClose}: LearnerDialogProps) {
  const {t} = useTranslation();
  const {ids} = useServices();
  const confirmDelete = useConfirmDelete();
  const {mutate: saveLearner, isPending} = useSaveLearner();
  const {mutate: deleteLearner} = useDeleteLearner();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      name: learner?.name ?? '',
      imageId: learner?.imageId ?? null,
    },
    resolver: yupResolver(
      object({
        name: createTextSchema(t, MAX_NAME_LENGTH).required(
          t('validation.nameRequired'),
        ),
        imageId: string().nullable().defined(),
      }),
    ),
  });
  const {field: imageField} = useController({control, name: 'imageId'});
  const closeDialog = useGuardedClose(formState.isDirty, onClose);

  const submitForm = handleSubmit(values =>
    saveLearner(
      {id: learner?.id ?? ids.createId(), ...values},
      {onSuccess: onClose},
    ),
  );
  const confirmDeletion = async ({id, name}: Learner) => {
    if (await confirmDelete(name, t('learners.deleteMessage'))) {
      deleteLearner(id, {onSuccess: onClose});
    }
  };

  return (
    <Dialog
      title={t(learner ? 'learners.edit' : 'learners.add')}
      onClose={closeDialog}
      ignoresScrimPress>
      <FormTextField
        control={control}
        name="name"
        label={t('learners.name')}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={learner === null}
        returnKeyType="done"
      />
      <PictureField imageId={imageField.value} onChange={imageField.onChange} />
      <ButtonRow>
        {learner && (
          <Button
            variant="dangerOutline"
            label={t('common.delete')}
            onPress={() => confirmDeletion(learner)}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={isPending}
          onPress={submitForm}
        />
      </ButtonRow>
    </Dialog>
  );
}
