import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {TimerPreset} from '../../domain/records';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useDurationFormatter} from '../../hooks/useDurationFormatter';
import {useOpenTimer} from '../../hooks/useOpenTimer';
import {
  useDeleteTimerPreset,
  useTimerPresets,
} from '../../hooks/useTimerPresets';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Thumbnail} from '../Picture';
import {QueryContent} from '../QueryContent';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';

/** The saved timers. It renders nothing until there is one. */
export function TimerPresetList() {
  const {t} = useTranslation();

  return (
    <QueryContent query={useTimerPresets()}>
      {presets =>
        presets.length > 0 && (
          <SectionCard icon={faBookmark} title={t('timer.presets.title')}>
            {presets.map(preset => (
              <PresetRow key={preset.id} preset={preset} />
            ))}
          </SectionCard>
        )
      }
    </QueryContent>
  );
}

function PresetRow({preset: {id, ...settings}}: {preset: TimerPreset}) {
  const {t} = useTranslation();
  const openTimer = useOpenTimer();
  const confirmDelete = useConfirmDelete();
  const {mutate: deletePreset} = useDeleteTimerPreset();
  const duration = useDurationFormatter()(settings.durationSec);

  return (
    <Row style={styles.row}>
      <Thumbnail imageId={settings.imageId ?? 'hourglass'} />
      <AppText weight="semibold" style={styles.duration}>
        {duration}
      </AppText>
      <IconButton
        icon={faTrash}
        label={t('timer.presets.delete', {duration})}
        onPress={async () => {
          if (await confirmDelete(t('timer.presets.name', {duration}))) {
            deletePreset(id);
          }
        }}
      />
      <IconButton
        variant="filled"
        icon={faPlay}
        label={t('timer.presets.start', {duration})}
        onPress={() => openTimer({...settings, entryId: null})}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs},
  duration: {flex: 1, marginLeft: spacing.sm},
});
