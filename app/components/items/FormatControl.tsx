import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ScheduleFormat} from '../../domain/records';
import {SegmentedControl} from '../SegmentedControl';

const formats = [
  {value: 'review', icon: faTableCellsLarge},
  {value: 'presentation', icon: faImage},
  {value: 'firstThen', icon: faArrowRight},
] as const;

interface FormatControlProps {
  value: ScheduleFormat | undefined;
  onChange: (format: ScheduleFormat) => void;
  style?: StyleProp<ViewStyle>;
}

export function FormatControl(props: FormatControlProps) {
  const {t} = useTranslation();

  return (
    <SegmentedControl
      label={t('formats.label')}
      options={formats.map(({value, icon}) => ({
        value,
        icon,
        label: t(`formats.${value}`),
      }))}
      {...props}
    />
  );
}
