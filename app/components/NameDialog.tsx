import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {MAX_NAME_LENGTH} from '../constants/limits';
import {createTextSchema} from '../hooks/createTextSchema';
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
export function NameDialog({title, onClose, ...formProps}: NameDialogProps) {
  return (
    <Dialog title={title} onClose={onClose} ignoresScrimPress>
      <NameForm {...formProps} />
    </Dialog>
  );
}

function NameForm({
  label,
  initialName,
  onSave,
}: Omit<NameDialogProps, 'title' | 'onClose'>) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    defaultValues: {name: initialName},
    resolver: yupResolver(
      object({
        name: createTextSchema(t, MAX_NAME_LENGTH).required(
          t('validation.nameRequired'),
        ),
      }),
    ),
  });
  const submitForm = handleSubmit(({name}) => onSave(name));

  return (
    <>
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
    </>
  );
}
