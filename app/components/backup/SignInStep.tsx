import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Thumbnail} from '../Picture';

/** In a lower window the keyboard would cover the field, so the picture is left out. */
const MIN_HEIGHT_FOR_PICTURE = 700;

interface SignInStepProps {
  imageId: string;
  heading: string;
  message: string;
  children: ReactNode;
}

export function SignInStep({
  imageId,
  heading,
  message,
  children,
}: SignInStepProps) {
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  useAnnouncement(heading);

  return (
    <View style={styles.step}>
      <View style={styles.introduction}>
        {hasPicture && <Thumbnail imageId={imageId} size={88} isRound />}
        <AppText role="heading" variant="title" align="center">
          {heading}
        </AppText>
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.lg},
  introduction: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs},
  message: {alignSelf: 'stretch'},
});
