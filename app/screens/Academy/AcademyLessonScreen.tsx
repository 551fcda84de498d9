import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LessonContent} from '../../components/academy/LessonContent';
import {SequencePage} from '../../components/academy/SequencePage';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {HeaderButton} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {getAcademyModule} from '../../content/academy/academyModules';
import {useTapGuard} from '../../hooks/useTapGuard';

export function AcademyLessonScreen({
  route,
}: StaticScreenProps<{moduleId: string}>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {
    id: moduleId,
    title,
    lessons,
  } = getAcademyModule(route.params.moduleId);
  const acceptTap = useTapGuard();
  const [lessonIndex, setLessonIndex] = useState(0);
  const isLastLesson = lessonIndex === lessons.length - 1;

  const openQuiz = () =>
    navigation.dispatch(StackActions.replace('AcademyQuiz', {moduleId}));

  const turnPage = (offset: -1 | 1) => {
    if (!acceptTap(String(offset))) {
      return;
    }
    if (lessonIndex + offset === lessons.length) {
      openQuiz();
    } else {
      setLessonIndex(lessonIndex + offset);
    }
  };

  return (
    <Screen
      title={title}
      layout="bare"
      trailing={
        <HeaderButton label={t('academy.lesson.quiz')} onPress={openQuiz} />
      }
      footer={
        <ButtonRow>
          {lessonIndex > 0 && (
            <Button
              variant="outline"
              icon={faChevronLeft}
              label={t('academy.lesson.previous')}
              onPress={() => turnPage(-1)}
            />
          )}
          <Button
            trailingIcon={isLastLesson ? undefined : faChevronRight}
            label={t(
              isLastLesson ? 'academy.lesson.takeQuiz' : 'academy.lesson.next',
            )}
            onPress={() => turnPage(1)}
          />
        </ButtonRow>
      }>
      <SequencePage
        positionLabel={t('academy.lesson.position', {
          number: lessonIndex + 1,
          total: lessons.length,
        })}
        ratio={(lessonIndex + 1) / lessons.length}>
        <LessonContent lesson={lessons[lessonIndex]} />
      </SequencePage>
    </Screen>
  );
}
