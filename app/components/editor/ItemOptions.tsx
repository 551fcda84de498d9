import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  MAX_STEPS_PER_SCREEN,
  MIN_STEPS_PER_SCREEN,
} from '../../constants/limits';
import type {ItemKind} from '../../domain/records';
import type {ItemFormControl} from '../../hooks/useItemForm';
import {useLearners} from '../../hooks/useLearners';
import {AppText} from '../AppText';
import {FormatControl} from '../items/FormatControl';
import {SectionCard} from '../SectionCard';
import {SegmentedControl} from '../SegmentedControl';
import {SelectRow} from '../SelectRow';
import {SwitchRow} from '../SwitchRow';

const stepCountOptions = Array.from(
  {length: MAX_STEPS_PER_SCREEN - MIN_STEPS_PER_SCREEN + 1},
  (_, index) => MIN_STEPS_PER_SCREEN + index,
).map(value => ({value, label: String(value)}));

export function FormatField({control}: {control: ItemFormControl}) {
  return (
    <Controller
      control={control}
      name="defaultFormat"
      render={({field}) => (
        <FormatControl value={field.value} onChange={field.onChange} />
      )}
    />
  );
}

export function ItemOptions({
  kind,
  control,
}: {
  kind: ItemKind;
  control: ItemFormControl;
}) {
  const {t} = useTranslation();
  const {data: learners = []} = useLearners();

  if (kind !== 'schedule' && learners.length === 0) {
    return null;
  }
  return (
    <SectionCard icon={faSliders} title={t('editor.settings')}>
      {kind === 'schedule' && (
        <>
          <AppText weight="medium">{t('editor.stepsPerScreen')}</AppText>
          <Controller
            control={control}
            name="stepsPerScreen"
            render={({field}) => (
              <SegmentedControl
                label={t('editor.stepsPerScreen')}
                options={stepCountOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="resetsDaily"
            render={({field}) => (
              <SwitchRow
                label={t('editor.resetsDaily')}
                value={field.value === true}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {learners.length > 0 && (
        <Controller
          control={control}
          name="learnerId"
          render={({field}) => (
            <SelectRow
              label={t('editor.belongsTo')}
              options={[
                ...learners.map(({id, name}) => ({value: id, label: name})),
                {value: null, label: t('learners.everyone')},
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </SectionCard>
  );
}
