import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';

import {EMAIL_PATTERN, MAX_EMAIL_LENGTH} from '../../domain/signIn';
import type {CodeRequest} from '../../hooks/backup/useCodeRequest';
import {hasStatus} from '../../services/api/errors';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {FormTextField} from '../FormTextField';
import {SignInStep} from './SignInStep';
import {TryLaterNotice} from './TryLaterNotice';

interface EmailFormProps {
  initialEmail: string;
  codeRequest: CodeRequest;
  /** Receives the trimmed, lowercase address once it has a code to enter. */
  onContinue: (email: string) => void;
}

export function EmailForm({
  initialEmail,
  codeRequest,
  onContinue,
}: EmailFormProps) {
  const {t} = useTranslation();
  const [serverError, setServerError] = useState<unknown>(null);
  const invalidMessage = t('signIn.errors.invalidEmail');
  const {control, handleSubmit, setError, formState} = useForm({
    defaultValues: {email: initialEmail},
    resolver: yupResolver(
      object({
        email: string()
          .defined()
          .trim()
          .lowercase()
          .max(MAX_EMAIL_LENGTH, invalidMessage)
          .matches(EMAIL_PATTERN, invalidMessage),
      }),
    ),
  });

  const submitForm = handleSubmit(async ({email}) => {
    setServerError(null);
    try {
      await codeRequest.requestCode(email);
      onContinue(email);
    } catch (error) {
      if (hasStatus(error, 400)) {
        setError('email', {message: invalidMessage});
      } else {
        setServerError(error);
      }
    }
  });

  return (
    <SignInStep
      imageId="lock"
      heading={t('signIn.email.heading')}
      message={t('signIn.email.message')}>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => !formState.isSubmitting && submitForm()}
      />
      {serverError !== null && <TryLaterNotice error={serverError} />}
      <Button
        label={t('signIn.email.submit')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
      {hasStatus(serverError, 429) && (
        <Button
          variant="outline"
          label={t('signIn.email.hasCode')}
          onPress={handleSubmit(({email}) => onContinue(email))}
        />
      )}
      <AppText variant="label" color="secondaryText" align="center">
        {t('signIn.email.privacy')}
      </AppText>
    </SignInStep>
  );
}
