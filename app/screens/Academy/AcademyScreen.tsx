import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ModuleCard} from '../../components/academy/ModuleCard';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ACADEMY_MODULES} from '../../content/academy/academyModules';
import {findModuleProgress, listIncompleteModules} from '../../domain/academy';
import type {ModuleProgress} from '../../domain/records';
import {useAcademyProgress} from '../../hooks/useAcademyProgress';
import {spacing} from '../../styles/metrics';

export function AcademyScreen() {
  const {t} = useTranslation();
  const progressQuery = useAcademyProgress();

  return (
    <Screen title={t('academy.title')} hasTabBar>
      <QueryContent query={progressQuery}>
        {progress => <ModuleList progress={progress} />}
      </QueryContent>
    </Screen>
  );
}

function ModuleList({progress}: {progress: ModuleProgress[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const incompleteModules = listIncompleteModules(ACADEMY_MODULES, progress);
  const moduleCount = ACADEMY_MODULES.length;
  const completeCount = moduleCount - incompleteModules.length;
  const progressLabel = t('academy.progress', {completeCount, moduleCount});

  return (
    <>
      <Card style={styles.overview}>
        <AppText role="heading" variant="subtitle">
          {t(
            completeCount === moduleCount
              ? 'academy.allComplete'
              : 'academy.intro',
          )}
        </AppText>
        <ProgressBar
          ratio={completeCount / moduleCount}
          label={progressLabel}
        />
        <AppText variant="label" color="secondaryText">
          {progressLabel}
        </AppText>
      </Card>
      {ACADEMY_MODULES.map(module => (
        <ModuleCard
          key={module.id}
          module={module}
          progress={findModuleProgress(progress, module.id)}
          isNext={module === incompleteModules[0]}
          onPress={() =>
            navigation.navigate('AcademyLesson', {moduleId: module.id})
          }
        />
      ))}
      <AppText variant="caption" color="secondaryText" align="center">
        {t('academy.credit')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  overview: {gap: spacing.sm},
});
