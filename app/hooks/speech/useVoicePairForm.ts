import {yupResolver} from '@hookform/resolvers/yup';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useEffect, useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object, string, type InferType} from 'yup';

import {MAX_TITLE_LENGTH} from '../../constants/limits';
import {useServices} from '../../context/ServicesContext';
import type {VoiceMatchPair} from '../../domain/records';
import {createTextSchema} from '../createTextSchema';
import {useDiscardGuard} from '../useDiscardGuard';
import {useActiveLearnerId} from '../useLearners';
import {useSaveVoicePair} from './useVoicePairs';

function createPairSchema(t: TFunction) {
  return object({
    phrase: createTextSchema(t, MAX_TITLE_LENGTH).required(
      t('speech.voiceMatch.phraseRequired'),
    ),
    // An empty id means that nothing is recorded.
    teacherAudioId: string().required(t('speech.voiceMatch.teacherRequired')),
    studentAudioId: string().defined(),
  });
}

export type VoicePairFormControl = Control<
  InferType<ReturnType<typeof createPairSchema>>
>;

/** Voice match's form. It guards unsaved changes, and opens the saved pairs after a save. */
export function useVoicePairForm(savedPair: VoiceMatchPair | undefined) {
  const {t} = useTranslation();
  const {ids} = useServices();
  const navigation = useNavigation();
  const activeLearnerId = useActiveLearnerId();
  const [newId] = useState(() => ids.createId());
  const {mutate: savePair, isPending, isSuccess} = useSaveVoicePair();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      phrase: savedPair?.phrase ?? '',
      teacherAudioId: savedPair?.teacherAudioId ?? '',
      studentAudioId: savedPair?.studentAudioId ?? '',
    },
    resolver: yupResolver(createPairSchema(t)),
  });

  useDiscardGuard(formState.isDirty && !isSuccess);

  useEffect(() => {
    if (isSuccess) {
      navigation.dispatch(StackActions.popTo('VoicePairs'));
    }
  }, [isSuccess, navigation]);

  const saveValues = (
    values: Omit<VoiceMatchPair, 'id' | 'learnerId' | 'createdAt'>,
  ) => {
    // A learner's voice must not replace the one in a pair that everyone shares.
    const isOwnCopy =
      savedPair?.learnerId === null &&
      activeLearnerId !== null &&
      values.studentAudioId !== savedPair.studentAudioId;

    savePair(
      savedPair && !isOwnCopy
        ? {...values, id: savedPair.id, learnerId: savedPair.learnerId}
        : {...values, id: newId, learnerId: activeLearnerId},
    );
  };

  return {
    control,
    isSaving: isPending || isSuccess,
    submitForm: (onInvalid: () => void) =>
      handleSubmit(
        values =>
          saveValues({
            ...values,
            studentAudioId: values.studentAudioId || null,
          }),
        onInvalid,
      )(),
  };
}
