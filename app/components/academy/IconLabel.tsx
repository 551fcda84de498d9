import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/metrics';
import type {Palette} from '../../styles/palettes';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Row} from '../Row';

interface IconLabelProps {
  icon: IconDefinition;
  label: string;
  color: keyof Palette;
}

export function IconLabel({icon, label, color}: IconLabelProps) {
  return (
    <Row style={styles.row}>
      <Icon icon={icon} size={16} color={color} />
      <AppText
        variant="label"
        weight="semibold"
        color={color}
        style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
  label: {flexShrink: 1},
});
