import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faMicrophoneSlash} from '@fortawesome/free-solid-svg-icons/faMicrophoneSlash';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../context/ServicesContext';
import {usePermission} from '../../hooks/usePermission';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {SectionCard} from '../SectionCard';

/** Tempo match's explanation of a denied microphone, which does not block the tool. */
export function MicrophoneNotice() {
  const {t} = useTranslation();
  const {permissions} = useServices();

  if (usePermission('microphone') !== 'denied') {
    return null;
  }
  return (
    <SectionCard
      icon={faMicrophoneSlash}
      title={t('permissions.microphone.title')}>
      <AppText variant="label" color="secondaryText">
        {t('speech.tempo.microphoneOff')}
      </AppText>
      <Button
        variant="outline"
        icon={faGear}
        label={t('common.openSettings')}
        onPress={() => permissions.openSettings()}
      />
    </SectionCard>
  );
}
