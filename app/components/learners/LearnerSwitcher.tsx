import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePreferences} from '../../context/PreferencesContext';
import {useActiveLearnerId, useLearners} from '../../hooks/useLearners';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Touchable} from '../Touchable';
import {LearnerAvatar} from './LearnerAvatar';

/** Home's avatar, which switches between learners. With none, it leads to adding one. */
export function LearnerSwitcher() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {updatePreferences} = usePreferences();
  const activeLearnerId = useActiveLearnerId();
  const {data: learners = []} = useLearners();
  const [isOpen, setIsOpen] = useState(false);
  const activeLearner =
    learners.find(learner => learner.id === activeLearnerId) ?? null;

  const openLearners = () => {
    setIsOpen(false);
    navigation.navigate('Learners');
  };

  return (
    <>
      <Touchable
        aria-label={
          learners.length === 0
            ? t('learners.title')
            : t('learners.switch', {
                name: activeLearner?.name ?? t('learners.everyone'),
              })
        }
        onPress={() =>
          learners.length === 0 ? openLearners() : setIsOpen(true)
        }
        style={styles.avatar}>
        <LearnerAvatar learner={activeLearner} size={40} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={t('learners.switchTitle')}
          onClose={() => setIsOpen(false)}>
          <View
            role="radiogroup"
            aria-label={t('learners.title')}
            style={styles.list}>
            {[...learners, null].map(learner => (
              <ListRow
                key={learner?.id ?? ''}
                role="radio"
                aria-checked={learner === activeLearner}
                leading={<LearnerAvatar learner={learner} />}
                label={learner?.name ?? t('learners.everyone')}
                description={
                  learner ? undefined : t('learners.everyoneDescription')
                }
                trailing={learner === activeLearner && <Icon icon={faCheck} />}
                onPress={() => {
                  updatePreferences({activeLearnerId: learner?.id ?? null});
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
          <Button
            variant="outline"
            label={t('learners.manage')}
            onPress={openLearners}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {padding: spacing.xs, marginRight: spacing.xs},
  list: {gap: spacing.sm},
});
