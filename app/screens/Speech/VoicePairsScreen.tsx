import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {columnStyles, Screen} from '../../components/Screen';
import {VoicePairCard} from '../../components/speech/VoicePairCard';
import {useVoicePairs} from '../../hooks/speech/useVoicePairs';
import {spacing} from '../../styles/metrics';

export function VoicePairsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pairsQuery = useVoicePairs();
  const openNewPair = () => navigation.navigate('VoiceMatch');

  return (
    <Screen
      title={t('speech.pairs.title')}
      layout="bare"
      hasTabBar
      trailing={
        <IconButton
          variant="header"
          icon={faPlus}
          label={t('speech.pairs.new')}
          onPress={openNewPair}
        />
      }>
      <QueryContent query={pairsQuery}>
        {pairs =>
          pairs.length > 0 ? (
            <View style={[columnStyles.column, styles.column]}>
              <FlashList
                data={pairs}
                keyExtractor={pair => pair.id}
                renderItem={({item}) => <VoicePairCard pair={item} />}
                maintainVisibleContentPosition={{disabled: true}}
                contentContainerStyle={styles.list}
              />
            </View>
          ) : (
            <EmptyState
              imageIds={['microphone', 'parrot', 'speaker']}
              title={t('speech.pairs.emptyTitle')}
              message={t('speech.pairs.emptyMessage')}>
              <Button
                icon={faPlus}
                label={t('common.create')}
                onPress={openNewPair}
              />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  list: {padding: spacing.lg, paddingBottom: spacing.xs},
});
