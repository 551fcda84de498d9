import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {ChoiceBoard, Entry, StepStatus} from '../../domain/records';
import {REPLAY_INTERVAL_MS, useNarration} from '../../hooks/useNarration';
import {useSetStepProgress} from '../../hooks/useStepProgress';
import {useTapGuard} from '../../hooks/useTapGuard';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {BasicItemMenuButton} from '../items/ItemMenuButton';
import {PlayerScreen} from '../lock/PlayerScreen';
import {FillGrid} from './FillGrid';
import {OptionCard} from './OptionCard';

/** The schedule step that opened a board, and takes the chosen option's picture. */
export interface LinkedStep {
  scheduleId: string;
  entryId: string;
  status: StepStatus;
}

export function ChoicePlayer({
  board,
  step,
}: {
  board: ChoiceBoard;
  step?: LinkedStep;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {autoplayNarration, stopNarration} = useNarration();
  const {mutate: setStepProgress} = useSetStepProgress();
  const acceptPlayback = useTapGuard(REPLAY_INTERVAL_MS);
  const [tappedId, setTappedId] = useState<string | null>(null);
  // An edit can remove the option that was tapped.
  const chosenId = board.entries.find(({id}) => id === tappedId)?.id ?? null;

  const setChoice = (option: Entry | null) => {
    setTappedId(option?.id ?? null);
    if (step) {
      setStepProgress({
        ...step,
        choice: option && {imageId: option.imageId, text: option.text},
      });
    }
  };

  const chooseOption = (option: Entry) => {
    const isNewTap = acceptPlayback(option.id);
    if (isNewTap || option.id !== chosenId) {
      setChoice(option);
      haptics.playTap();
      autoplayNarration(option);
    }
  };

  const getOptionState = ({id}: Entry) => {
    if (chosenId === null) {
      return 'neutral';
    }
    return id === chosenId ? 'chosen' : 'dimmed';
  };

  return (
    <PlayerScreen
      title={board.title}
      trailing={<BasicItemMenuButton variant="header" item={board} />}>
      <View role="radiogroup" aria-label={board.title} style={styles.options}>
        <FillGrid
          cells={[...board.entries.entries()]}
          renderCell={([index, option], size) => (
            <OptionCard
              option={option}
              index={index}
              state={getOptionState(option)}
              size={size}
              onPress={() => chooseOption(option)}
            />
          )}
        />
      </View>
      <ButtonRow>
        <Button
          variant="text"
          icon={faRotateLeft}
          label={t('players.clearChoice')}
          disabled={chosenId === null}
          onPress={() => {
            setChoice(null);
            stopNarration();
          }}
        />
        {step && (
          <Button
            label={t('players.backToSchedule')}
            onPress={() => navigation.goBack()}
          />
        )}
      </ButtonRow>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({options: {flex: 1}});
