import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {radii, spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';

/** With more pages than this, the position is written out. */
const MAX_DOT_COUNT = 10;

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const position = t('players.pageNumber', {
    number: pageIndex + 1,
    total: pageCount,
  });

  if (pageCount > MAX_DOT_COUNT) {
    return (
      <AppText variant="label" color="secondaryText" align="center">
        {position}
      </AppText>
    );
  }
  return (
    <View accessible role="img" aria-label={position} style={styles.row}>
      {Array.from({length: pageCount}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.current]}
        />
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'center', gap: spacing.sm},
    dot: {
      width: 9,
      height: 9,
      borderRadius: radii.round,
      backgroundColor: colors.outline,
    },
    current: {width: 24, backgroundColor: colors.accent},
  });
