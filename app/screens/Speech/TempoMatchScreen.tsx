import {useTranslation} from 'react-i18next';

import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {TempoMatch} from '../../components/speech/TempoMatch';
import {useTempoSettings} from '../../hooks/speech/useSpeechSettings';

export function TempoMatchScreen() {
  const {t} = useTranslation();
  const settingsQuery = useTempoSettings();

  return (
    <Screen title={t('speech.tempo.title')} layout="bare">
      <QueryContent query={settingsQuery}>
        {settings => <TempoMatch savedSettings={settings} />}
      </QueryContent>
    </Screen>
  );
}
