import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import type {ScheduleFormat} from '../../domain/records';
import {SegmentedControl} from '../SegmentedControl';

const FORMATS: ScheduleFormat[] = ['review', 'presentation', 'firstThen'];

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
      options={FORMATS.map(value => ({value, label: t(`formats.${value}`)}))}
      {...props}
    />
  );
}
