import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {useToast} from '../../context/ToastContext';
import {CODE_LENGTH, normalizeCode} from '../../domain/signIn';
import {useSignIn} from '../../hooks/backup/useAccountCommands';
import type {CodeRequest} from '../../hooks/backup/useCodeRequest';
import {hasStatus} from '../../services/api/errors';
import {spacing, touchSizes} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {TextField} from '../TextField';
import {SignInStep} from './SignInStep';
import {TryLaterNotice} from './TryLaterNotice';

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
  const [fieldError, setFieldError] = useState<string>();
  const [serverError, setServerError] = useState<unknown>(null);
  const {remainingSeconds} = codeRequest;

  const clearErrors = () => {
    setFieldError(undefined);
    setServerError(null);
  };

  const showError = (error: unknown) =>
    hasStatus(error, 401)
      ? setFieldError(t('signIn.errors.invalidCode'))
      : setServerError(error);

  const submitCode = (digits: string) => {
    clearErrors();
    if (digits.length < CODE_LENGTH) {
      setFieldError(t('signIn.errors.incompleteCode'));
    } else if (!signIn.isPending) {
      signIn.mutate(
        {email, code: digits},
        {onSuccess: onSignedIn, onError: showError},
      );
    }
  };

  const changeCode = (text: string) => {
    const digits = normalizeCode(text);
    setCode(digits);
    // Each submission uses up one of the code's five guesses.
    if (digits === code) {
      return;
    }
    clearErrors();
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  };

  const resendCode = () => {
    clearErrors();
    codeRequest.requestCode(email).then(() => {
      setCode('');
      showToast(t('signIn.code.resent'));
    }, showError);
  };

  return (
    <SignInStep
      imageId="mailbox"
      heading={t('signIn.code.heading')}
      message={t('signIn.code.message', {email})}>
      <TextField
        label={t('signIn.code.label')}
        value={code}
        error={fieldError}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        onSubmitEditing={() => submitCode(code)}
        style={styles.code}
      />
      {serverError !== null && <TryLaterNotice error={serverError} />}
      <Button
        label={t('signIn.code.submit')}
        isBusy={signIn.isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <View style={styles.resend}>
          {remainingSeconds > 0 ? (
            <AppText variant="label" color="secondaryText" align="center">
              {t('signIn.code.resendCountdown', {
                secondCount: remainingSeconds,
              })}
            </AppText>
          ) : (
            <Button
              variant="text"
              label={t('signIn.code.resend')}
              isBusy={codeRequest.isPending}
              onPress={resendCode}
            />
          )}
        </View>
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
    resend: {minHeight: touchSizes.standard, justifyContent: 'center'},
  });
