import {faExclamation} from '@fortawesome/free-solid-svg-icons/faExclamation';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {StatusRow} from './StatusRow';

/** `email` is the account whose session has ended, if there is one. */
export function SignInPrompt({email}: {email?: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openSignIn = () => navigation.navigate('SignIn');

  if (email === undefined) {
    return (
      <>
        <StatusRow
          icon={faShieldHalved}
          title={t('backup.signedOut.title')}
          message={t('backup.signedOut.message')}
        />
        <Button label={t('backup.signedOut.signIn')} onPress={openSignIn} />
      </>
    );
  }
  return (
    <>
      <StatusRow
        icon={faExclamation}
        tone="danger"
        title={t('backup.sessionEnded.title')}
        message={t('backup.sessionEnded.message', {email})}
      />
      <Button label={t('backup.sessionEnded.signIn')} onPress={openSignIn} />
    </>
  );
}
