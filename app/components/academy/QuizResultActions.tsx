import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ACADEMY_MODULES} from '../../content/academy/academyModules';
import {listIncompleteModules} from '../../domain/academy';
import {useAcademyProgress} from '../../hooks/useAcademyProgress';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';

interface QuizResultActionsProps {
  moduleId: string;
  isPassed: boolean;
}

export function QuizResultActions({
  moduleId,
  isPassed,
}: QuizResultActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: progress = []} = useAcademyProgress();
  const nextModule = listIncompleteModules(ACADEMY_MODULES, progress).find(
    ({id}) => id !== moduleId,
  );

  // Replacing keeps the module list one step back, however many modules are taken in a row.
  const replaceScreen = (
    routeName: 'AcademyLesson' | 'AcademyQuiz',
    targetModuleId: string,
  ) =>
    navigation.dispatch(
      StackActions.replace(routeName, {moduleId: targetModuleId}),
    );

  if (!isPassed) {
    return (
      <ButtonRow>
        <Button
          variant="outline"
          label={t('academy.result.reread')}
          onPress={() => replaceScreen('AcademyLesson', moduleId)}
        />
        <Button
          label={t('academy.result.retry')}
          onPress={() => replaceScreen('AcademyQuiz', moduleId)}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant={nextModule ? 'outline' : 'primary'}
        label={t('academy.result.done')}
        onPress={() => navigation.goBack()}
      />
      {nextModule && (
        <Button
          trailingIcon={faChevronRight}
          label={t('academy.result.nextModule')}
          onPress={() => replaceScreen('AcademyLesson', nextModule.id)}
        />
      )}
    </ButtonRow>
  );
}
