import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CodeForm} from '../../components/backup/CodeForm';
import {EmailForm} from '../../components/backup/EmailForm';
import {Screen} from '../../components/Screen';
import {useBackupStatus} from '../../context/BackupContext';
import {useCodeRequest} from '../../hooks/backup/useCodeRequest';

export function SignInScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useBackupStatus();
  const codeRequest = useCodeRequest();
  const [email, setEmail] = useState(account?.email ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  return (
    <Screen title={t('signIn.title')}>
      {step === 'email' ? (
        <EmailForm
          initialEmail={email}
          codeRequest={codeRequest}
          onContinue={address => {
            setEmail(address);
            setStep('code');
          }}
        />
      ) : (
        <CodeForm
          email={email}
          codeRequest={codeRequest}
          onChangeEmail={() => setStep('email')}
          onSignedIn={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
