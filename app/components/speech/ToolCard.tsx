import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {spacing} from '../../styles/metrics';
import {areaColors, type Area} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Picture} from '../Picture';
import {Touchable} from '../Touchable';

export interface ToolCardProps {
  title: string;
  purpose: string;
  imageId: string;
  /** The area whose strip and surface colors the card uses. */
  colorArea: Area;
  onPress: () => void;
}

export function ToolCard({
  title,
  purpose,
  imageId,
  colorArea,
  onPress,
}: ToolCardProps) {
  const styles = useStyles(createStyles);
  const {strip, surface} = areaColors[colorArea];

  return (
    <Touchable
      aria-label={`${title}, ${purpose}`}
      onPress={onPress}
      style={styles.card}>
      <View style={[styles.strip, {backgroundColor: strip}]} />
      <Picture
        imageId={imageId}
        style={[styles.picture, {backgroundColor: surface}]}
      />
      <View style={styles.text}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="label" color="secondaryText">
          {purpose}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={13} color="secondaryText" />
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      ...createCardSurface(theme),
      flex: 1,
      minHeight: 96,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.lg,
      overflow: 'hidden',
    },
    strip: {width: 5, alignSelf: 'stretch'},
    picture: {width: '30%', alignSelf: 'stretch', padding: spacing.lg},
    text: {
      flex: 1,
      gap: 2,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
