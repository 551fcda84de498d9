import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {StepStatus} from '../../domain/records';
import {radii, spacing} from '../../styles/metrics';
import {palettes, pictureColors} from '../../styles/palettes';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Picture} from '../Picture';
import {Touchable} from '../Touchable';

interface StepPictureProps {
  imageId: string | null;
  name: string;
  status: StepStatus;
  /** The step's number, or a word such as "Now". */
  badge: string;
  isBadgeFilled: boolean;
  isTinted: boolean;
  isLarge?: boolean;
  onPress: () => void;
  /** Buttons for the top right corner. */
  children?: ReactNode;
  areButtonsStacked?: boolean;
}

/** A step's picture: faded when the step is done, and crossed out when it is skipped. */
export function StepPicture({
  imageId,
  name,
  status,
  badge,
  isBadgeFilled,
  isTinted,
  isLarge = false,
  onPress,
  children,
  areButtonsStacked = false,
}: StepPictureProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isSkipped = status === 'skipped';

  return (
    <View style={[styles.area, isTinted && styles.tinted]}>
      <Touchable
        aria-label={t(
          isSkipped ? 'players.crossedOutStep' : 'players.listenTo',
          {name},
        )}
        onPress={onPress}
        style={styles.button}>
        <Picture
          imageId={imageId}
          style={[
            styles.picture,
            isLarge && styles.largePicture,
            status !== 'open' && styles.faded,
          ]}
        />
        {isSkipped && (
          <View style={styles.cross}>
            <FontAwesomeIcon
              icon={faXmark}
              size={isLarge ? 200 : 88}
              color={palettes.light.danger}
            />
          </View>
        )}
      </Touchable>
      <View
        style={[
          styles.badge,
          isBadgeFilled && styles.filledBadge,
          !isLarge && styles.smallBadge,
        ]}>
        <AppText
          variant={isLarge ? 'button' : 'caption'}
          weight="semibold"
          maxFontSizeMultiplier={1.4}
          style={isBadgeFilled ? styles.filledBadgeText : styles.badgeText}>
          {badge}
        </AppText>
      </View>
      <View style={[styles.corner, areButtonsStacked && styles.stackedCorner]}>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    area: {flex: 1, overflow: 'hidden', backgroundColor: pictureColors.surface},
    tinted: {backgroundColor: pictureColors.selected},
    button: {flex: 1},
    picture: {flex: 1, padding: 6},
    largePicture: {padding: spacing.lg},
    faded: {opacity: 0.4},
    cross: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      opacity: 0.85,
    },
    badge: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: pictureColors.surface,
      pointerEvents: 'none',
    },
    filledBadge: {
      paddingHorizontal: spacing.md,
      paddingVertical: 2,
      backgroundColor: colors.fill,
    },
    stackedCorner: {flexDirection: 'column-reverse'},
    smallBadge: {
      top: spacing.xs,
      left: spacing.xs,
      paddingHorizontal: 6,
      paddingVertical: 0,
    },
    badgeText: {color: pictureColors.foreground},
    filledBadgeText: {color: colors.onFill},
    corner: {
      position: 'absolute',
      top: 6,
      right: 6,
      flexDirection: 'row',
      gap: spacing.sm,
    },
  });
