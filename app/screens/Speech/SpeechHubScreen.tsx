import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ToolCard} from '../../components/speech/ToolCard';
import {splitIntoChunks} from '../../domain/chunks';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {spacing} from '../../styles/metrics';

const TOOLS = [
  {name: 'volume', route: 'VolumeChart', imageId: 'lion', colorArea: 'timer'},
  {
    name: 'voiceMatch',
    route: 'VoiceMatch',
    imageId: 'parrot',
    colorArea: 'speech',
  },
  {
    name: 'pitch',
    route: 'PitchChart',
    imageId: 'music-notes',
    colorArea: 'stories',
  },
  {name: 'tempo', route: 'TempoMatch', imageId: 'drum', colorArea: 'library'},
] as const;

export function SpeechHubScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();

  return (
    <Screen title={t('speech.title')} hasTabBar>
      {splitIntoChunks([...TOOLS], isLandscape ? 2 : 1).map(row => (
        <View key={row[0].name} style={styles.row}>
          {row.map(({name, route, ...cardProps}) => (
            <ToolCard
              key={name}
              {...cardProps}
              title={t(`speech.${name}.title`)}
              purpose={t(`speech.${name}.purpose`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
      ))}
      <Card style={styles.pairsCard}>
        <ListRow
          label={t('speech.pairs.title')}
          description={t('speech.pairs.purpose')}
          leading={<Icon icon={faBookmark} />}
          onPress={() => navigation.navigate('VoicePairs')}
        />
      </Card>
      <AppText variant="label" color="secondaryText" align="center">
        {t('speech.hint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexDirection: 'row', gap: spacing.md},
  pairsCard: {paddingVertical: spacing.sm},
});
