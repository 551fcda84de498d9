import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {useToast} from '../../context/ToastContext';
import {CODE_LENGTH, normalizeCode} from '../../domain/signIn';
import {describeSignInError} from '../../hooks/backup/describeSignInError';
import {useSignIn} from '../../hooks/backup/useAccountCommands';
import type {CodeRequest} from '../../hooks/backup/useCodeRequest';
import {spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {Button} from '../Button';
import {TextField} from '../TextField';
import {SignInStep} from './SignInStep';

interface CodeFormProps {
  email: string;
  codeRequest: CodeRequest;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

/** Submits by itself on the last digit. */
export function CodeForm({
  email,
  codeRequest,
  onChangeEmail,
  onSignedIn,
}: CodeFormProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const showToast = useToast();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const {remainingSeconds} = codeRequest;

  const showError = (error: unknown) =>
    setErrorMessage(describeSignInError(t, error));

  const submitCode = (digits: string) => {
    if (digits.length < CODE_LENGTH) {
      setErrorMessage(t('signIn.errors.incompleteCode'));
    } else if (!signIn.isPending) {
      setErrorMessage(undefined);
      signIn.mutate(
        {email, code: digits},
        {onSuccess: onSignedIn, onError: showError},
      );
    }
  };

  const changeCode = (text: string) => {
    const digits = normalizeCode(text);
    // Each submission uses up one of the code's five guesses.
    if (digits !== code) {
      setCode(digits);
      setErrorMessage(undefined);
      if (digits.length === CODE_LENGTH) {
        submitCode(digits);
      }
    }
  };

  const resendCode = () =>
    codeRequest.requestCode(email).then(() => {
      changeCode('');
      setErrorMessage(undefined);
      showToast(t('signIn.code.resent'));
    }, showError);

  return (
    <SignInStep
      imageId="mailbox"
      heading={t('signIn.code.heading')}
      message={t('signIn.code.message', {email})}>
      <TextField
        label={t('signIn.code.label')}
        value={code}
        error={errorMessage}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      <Button
        label={t('signIn.code.submit')}
        isBusy={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <Button
          variant="text"
          label={
            remainingSeconds > 0
              ? t('signIn.code.resendCountdown', {
                  secondCount: remainingSeconds,
                })
              : t('signIn.code.resend')
          }
          disabled={remainingSeconds > 0}
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label={t('signIn.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </SignInStep>
  );
}

const createStyles = ({typography}: Theme) =>
  StyleSheet.create({
    code: {
      fontFamily: typography.subtitle.fontFamily,
      fontSize: typography.heading.fontSize,
      letterSpacing: spacing.md,
      textAlign: 'center',
    },
  });
