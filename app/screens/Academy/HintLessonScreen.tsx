import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {LessonContent} from '../../components/academy/LessonContent';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {getLesson} from '../../content/academy/academyModules';
import type {LessonReference} from '../../domain/academy';

/** One lesson on top of the story editor. Its only exit is back, so the draft stays mounted. */
export function HintLessonScreen({route}: StaticScreenProps<LessonReference>) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('academy.title')}
      footer={
        <Button
          label={t('academy.lesson.backToStory')}
          onPress={() => navigation.goBack()}
        />
      }>
      <LessonContent lesson={getLesson(route.params)} />
    </Screen>
  );
}
