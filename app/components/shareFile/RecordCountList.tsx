import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {faMicrophone} from '@fortawesome/free-solid-svg-icons/faMicrophone';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useStyles, useTheme} from '../../context/ThemeContext';
import type {RecordCounts} from '../../domain/snapshot/snapshot';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';

const RECORD_TYPES = [
  {name: 'schedules', icon: faListCheck},
  {name: 'boards', icon: faHandPointer},
  {name: 'stories', icon: faBookOpen},
  {name: 'images', icon: faImage},
  {name: 'audioClips', icon: faMicrophone},
  {name: 'videos', icon: faFilm},
  {name: 'learners', icon: faUser},
] as const;

/** The width of a column that fits the longest label, in multiples of the font size. */
const COLUMN_WIDTH_EM = 9;

/** Lists the counts above zero, and renders nothing if there is none. */
export function RecordCountList({counts}: {counts: RecordCounts}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {fontSize} = useTheme().typography.label;
  const flexBasis =
    fontSize * useWindowDimensions().fontScale * COLUMN_WIDTH_EM;
  const recordTypes = RECORD_TYPES.filter(({name}) => counts[name] > 0);
  if (recordTypes.length === 0) {
    return null;
  }

  return (
    <View style={styles.list}>
      {recordTypes.map(({name, icon}) => (
        <Row key={name} style={[styles.row, {flexBasis}]}>
          <Icon icon={icon} size={16} />
          <AppText variant="label" weight="medium" style={styles.label}>
            {t(`recordCounts.${name}`, {count: counts[name]})}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    list: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      rowGap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.tint,
    },
    row: {
      flexGrow: 1,
      minWidth: '50%',
      maxWidth: '100%',
      gap: spacing.sm,
      paddingRight: spacing.sm,
    },
    label: {flexShrink: 1},
  });
