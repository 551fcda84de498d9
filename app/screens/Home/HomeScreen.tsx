import {useTranslation} from 'react-i18next';

import {AreaGrid} from '../../components/home/AreaGrid';
import {ContinueCard} from '../../components/home/ContinueCard';
import {LearnerSwitcher} from '../../components/learners/LearnerSwitcher';
import {Screen} from '../../components/Screen';
import {RunningTimerCard} from '../../components/timer/RunningTimerCard';

export function HomeScreen() {
  const {t} = useTranslation();

  return (
    <Screen
      title={t('home.title')}
      leading="none"
      hasTabBar
      trailing={<LearnerSwitcher />}>
      <ContinueCard />
      <RunningTimerCard />
      <AreaGrid />
    </Screen>
  );
}
