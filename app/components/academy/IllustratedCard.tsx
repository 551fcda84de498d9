import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../styles/metrics';
import {areaColors} from '../../styles/palettes';
import {Card} from '../Card';
import {Picture} from '../Picture';

const PICTURE_HEIGHT_RATIO = 0.17;
const MIN_PICTURE_HEIGHT = 80;
const MAX_PICTURE_HEIGHT = 220;

export function IllustratedCard({
  imageId,
  children,
}: {
  imageId: string;
  children: ReactNode;
}) {
  const height = Math.max(
    MIN_PICTURE_HEIGHT,
    useWindowDimensions().height * PICTURE_HEIGHT_RATIO,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.panel}>
        <Picture
          imageId={imageId}
          style={[styles.picture, {minHeight: height}]}
        />
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, padding: 0, gap: 0, overflow: 'hidden'},
  picture: {flexGrow: 1, maxHeight: MAX_PICTURE_HEIGHT},
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
    borderTopWidth: 5,
    borderTopColor: areaColors.academy.strip,
    backgroundColor: areaColors.academy.surface,
  },
  body: {padding: spacing.lg, gap: spacing.md},
});
