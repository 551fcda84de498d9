import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {MAX_NAME_LENGTH} from '../constants/limits';
import {createTextSchema} from '../hooks/createTextSchema';
import {useGuardedClose} from '../hooks/useDiscardGuard';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {FormTextField} from './FormTextField';

interface NameDialogProps {
  title: string;
  label: string;
  initialName: string;
  /** Receives the trimmed name. The caller closes the dialog once it is stored. */
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Asks for one required name. */
export function NameDialog({
  title,
  label,
  initialName,
  onSave,
  onClose,
}: NameDialogProps) {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {name: initialName},
    resolver: yupResolver(
      object({
        name: createTextSchema(t, MAX_NAME_LENGTH).required(
          t('validation.nameRequired'),
        ),
      }),
    ),
  });
  const closeDialog = useGuardedClose(formState.isDirty, onClose);
  const submitForm = handleSubmit(({name}) => onSave(name));

  return (
    <Dialog title={title} onClose={closeDialog} ignoresScrimPress>
      <FormTextField
        control={control}
        name="name"
        label={label}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Dialog>
  );
}
