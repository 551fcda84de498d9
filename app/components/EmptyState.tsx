import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {radii, spacing} from '../styles/metrics';
import {pictureColors} from '../styles/palettes';
import {createCardSurface} from '../styles/surfaces';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Picture} from './Picture';

const FAN_ANGLE_DEGREES = 9;

interface EmptyStateProps {
  /** One starter image, or three, which fan out like cards. */
  imageIds: readonly string[];
  title: string;
  message: string;
  /** The buttons of the next action. */
  children?: ReactNode;
}

/** The empty, error, offline and permission states: a picture, a sentence and an action. */
export function EmptyState({
  imageIds,
  title,
  message,
  children,
}: EmptyStateProps) {
  const styles = useStyles(createStyles);
  const isCompact = useIsShortWindow();
  const middleIndex = (imageIds.length - 1) / 2;

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View style={styles.pictures}>
        {imageIds.map((imageId, index) => (
          <Picture
            key={imageId}
            imageId={imageId}
            style={[
              styles.picture,
              isCompact && styles.compactPicture,
              index === middleIndex && styles.middlePicture,
              {
                transform: [
                  {rotate: `${(index - middleIndex) * FAN_ANGLE_DEGREES}deg`},
                ],
              },
            ]}
          />
        ))}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.lg,
    },
    pictures: {flexDirection: 'row', marginBottom: spacing.lg},
    picture: {
      ...createCardSurface(theme),
      width: 96,
      height: 112,
      marginHorizontal: -spacing.xs,
      padding: spacing.md,
      borderRadius: radii.dialog,
      backgroundColor: pictureColors.surface,
    },
    compactPicture: {width: 64, height: 72, padding: spacing.sm},
    middlePicture: {zIndex: 1, top: -spacing.xs},
    message: {maxWidth: 340},
    actions: {
      minWidth: 220,
      maxWidth: '100%',
      gap: spacing.sm,
      marginTop: spacing.md,
    },
  });
