import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Entry, StepProgress} from '../../domain/records';
import {getStepStatus} from '../../domain/scheduleProgress';
import {useEntryName} from '../../hooks/useEntryName';
import type {StepActions} from '../../hooks/useStepActions';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {Thumbnail} from '../Picture';
import {Row} from '../Row';
import type {StepViewProps} from './stepViewProps';

interface ChangeOfPlanDialogProps extends StepViewProps {
  onClose: () => void;
}

export function ChangeOfPlanDialog({
  schedule,
  progress,
  actions,
  onClose,
}: ChangeOfPlanDialogProps) {
  const {t} = useTranslation();

  return (
    <Dialog
      title={t('players.changeOfPlan')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <AppText variant="label" color="secondaryText">
        {t('players.changeOfPlanHint')}
      </AppText>
      <View style={styles.list}>
        {schedule.entries.map((entry, index) => (
          <StepRow
            key={entry.id}
            entry={entry}
            index={index}
            progress={progress[entry.id]}
            actions={actions}
          />
        ))}
      </View>
    </Dialog>
  );
}

interface StepRowProps {
  entry: Entry;
  index: number;
  progress: StepProgress | undefined;
  actions: StepActions;
}

function StepRow({entry, index, progress, actions}: StepRowProps) {
  const {t} = useTranslation();
  const name = useEntryName('schedule', entry.text, index);
  const status = getStepStatus(progress);
  const action = status === 'skipped' ? 'putBack' : 'crossOut';

  return (
    <Row>
      <Thumbnail imageId={entry.imageId} size={48} />
      <AppText
        weight="medium"
        color={status === 'open' ? 'text' : 'secondaryText'}
        style={[styles.name, status === 'skipped' && styles.skipped]}>
        {name}
      </AppText>
      {status === 'done' ? (
        <AppText variant="button" color="success" style={styles.doneLabel}>
          {t('common.done')}
        </AppText>
      ) : (
        <Button
          variant={status === 'skipped' ? 'text' : 'outline'}
          label={t(`players.${action}`)}
          accessibilityLabel={t(`players.${action}Named`, {name})}
          onPress={() => actions.toggleSkip(entry, progress)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  name: {flex: 1},
  skipped: {textDecorationLine: 'line-through'},
  doneLabel: {paddingHorizontal: spacing.md},
});
