import type {StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {LoadingState} from '../../components/LoadingState';
import {PermissionExplanation} from '../../components/PermissionGate';
import {Screen} from '../../components/Screen';
import {VoiceComparison} from '../../components/speech/VoiceComparison';
import {useVoicePairs} from '../../hooks/speech/useVoicePairs';
import {usePermission} from '../../hooks/usePermission';

type Props = StaticScreenProps<{pairId: string} | undefined>;

export function VoiceMatchScreen({route}: Props) {
  const {t} = useTranslation();
  const permission = usePermission('microphone');
  // A saved pair opens only from the list, which has loaded this query.
  const savedPair = useVoicePairs().data?.find(
    pair => pair.id === route.params?.pairId,
  );

  if (permission === 'granted') {
    return <VoiceComparison savedPair={savedPair} />;
  }
  return (
    <Screen title={t('speech.voiceMatch.title')} layout="bare">
      {permission === 'denied' ? (
        <PermissionExplanation name="microphone" />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
