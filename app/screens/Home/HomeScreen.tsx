import {useTranslation} from 'react-i18next';

import {AreaGrid} from '../../components/home/AreaGrid';
import {Screen} from '../../components/Screen';
import {RunningTimerCard} from '../../components/timer/RunningTimerCard';

export function HomeScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('home.title')} leading="none" hasTabBar>
      <RunningTimerCard />
      <AreaGrid />
    </Screen>
  );
}
