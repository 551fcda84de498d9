import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useLock} from '../../context/LockContext';
import {usePreferences} from '../../context/PreferencesContext';
import {spacing} from '../../styles/metrics';
import {Chip} from '../Chip';

interface VideoOptionsProps {
  hasCues: boolean;
  speaksCues: boolean;
  onChangeSpeaksCues: (speaksCues: boolean) => void;
}

/** The caregiver's settings for playback, hidden while the lock is on. */
export function VideoOptions({
  hasCues,
  speaksCues,
  onChangeSpeaksCues,
}: VideoOptionsProps) {
  const {t} = useTranslation();
  const {isLocked} = useLock();
  const {preferences, updatePreferences} = usePreferences();
  const {loopVideos} = preferences;

  if (isLocked) {
    return null;
  }
  return (
    <View style={styles.options}>
      <Chip
        label={t('videos.player.loop')}
        isSelected={loopVideos}
        onPress={() => updatePreferences({loopVideos: !loopVideos})}
      />
      {hasCues && (
        <Chip
          label={t('videos.player.speak')}
          isSelected={speaksCues}
          onPress={() => onChangeSpeaksCues(!speaksCues)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
