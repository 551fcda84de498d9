import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {splitIntoChunks} from '../../domain/chunks';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';
import type {Area} from '../../styles/palettes';
import {ImageTile} from '../ImageTile';

export function AreaGrid() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isLandscape = useIsLandscape();

  const tiles: {area: Area; imageId: string; onPress: () => void}[] = [
    {
      area: 'schedules',
      imageId: 'clipboard',
      onPress: () => navigate('ItemList', {kind: 'schedule'}),
    },
    {area: 'timer', imageId: 'hourglass', onPress: () => navigate('Timer')},
    {
      area: 'choices',
      imageId: 'pointing-finger',
      onPress: () => navigate('ItemList', {kind: 'board'}),
    },
    {
      area: 'stories',
      imageId: 'book',
      onPress: () => navigate('ItemList', {kind: 'story'}),
    },
    {
      area: 'academy',
      imageId: 'graduation-cap',
      onPress: () => navigate('Academy'),
    },
    {area: 'library', imageId: 'picture', onPress: () => navigate('Library')},
    {
      area: 'videos',
      imageId: 'clapperboard',
      onPress: () => navigate('Videos'),
    },
    {
      area: 'speech',
      imageId: 'microphone',
      onPress: () => navigate('SpeechHub'),
    },
  ];

  return splitIntoChunks(tiles, isLandscape ? 4 : 2).map(row => (
    <View key={row[0].area} style={styles.row}>
      {row.map(tile => (
        <ImageTile
          key={tile.area}
          {...tile}
          caption={t(`home.areas.${tile.area}`)}
          style={styles.tile}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    minHeight: 108,
    maxHeight: 260,
    flexDirection: 'row',
    gap: spacing.md,
  },
  tile: {flex: 1},
});
