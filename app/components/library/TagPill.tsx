import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Chip} from '../Chip';

interface TagPillProps {
  name: string;
  /** Absent for a bundled tag, which is then plain text. */
  onRemove?: () => void;
}

export function TagPill({name, onRemove}: TagPillProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);

  if (onRemove) {
    return (
      <Chip
        label={name}
        trailingIcon={faXmark}
        accessibilityLabel={t('library.tags.remove', {name})}
        onPress={onRemove}
      />
    );
  }
  return (
    <View style={styles.pill}>
      <AppText variant="label" weight="medium">
        {name}
      </AppText>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    pill: {
      minHeight: 40,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.round,
      backgroundColor: colors.tint,
    },
  });
