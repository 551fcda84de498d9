import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import type {VoiceMatchPair} from '../../domain/records';
import {
  useDeleteVoicePair,
  useSaveVoicePair,
} from '../../hooks/speech/useVoicePairs';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useLearners} from '../../hooks/useLearners';
import {spacing} from '../../styles/metrics';
import {Card} from '../Card';
import {CopyToDialog} from '../learners/CopyToDialog';
import {ListRow} from '../ListRow';
import {MenuButton} from '../MenuButton';
import {Thumbnail} from '../Picture';

export function VoicePairCard({pair}: {pair: VoiceMatchPair}) {
  const {t} = useTranslation();
  const {ids} = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const formatDate = useDateFormatter();
  const confirmDelete = useConfirmDelete();
  const {data: learners = []} = useLearners();
  const {mutate: savePair} = useSaveVoicePair();
  const {mutate: deletePair} = useDeleteVoicePair();
  const [isCopying, setIsCopying] = useState(false);
  const {phrase, teacherAudioId} = pair;

  const details = [
    learners.find(learner => learner.id === pair.learnerId)?.name,
    t(pair.studentAudioId ? 'speech.pairs.both' : 'speech.pairs.teacherOnly'),
    formatDate(pair.createdAt),
  ]
    .filter(Boolean)
    .join(' · ');

  // One learner's voice does not go to another.
  const copyPair = (learnerId: string | null, name: string) =>
    savePair(
      {
        id: ids.createId(),
        phrase,
        learnerId,
        teacherAudioId,
        studentAudioId: null,
      },
      {onSuccess: () => showToast(t('speech.pairs.copied', {name}))},
    );

  return (
    <Card style={styles.card}>
      <ListRow
        label={phrase}
        description={details}
        leading={<Thumbnail imageId="parrot" size={48} />}
        trailing={null}
        onPress={() => navigation.navigate('VoiceMatch', {pairId: pair.id})}
        style={styles.summary}
      />
      <MenuButton
        title={phrase}
        actions={[
          learners.length > 0 && {
            icon: faUsers,
            label: t('learners.copyTo'),
            onPress: () => setIsCopying(true),
          },
          {
            icon: faTrash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: async () => {
              if (await confirmDelete(phrase)) {
                deletePair(pair.id);
              }
            },
          },
        ]}
      />
      {isCopying && (
        <CopyToDialog onSelect={copyPair} onClose={() => setIsCopying(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  summary: {flex: 1},
});
