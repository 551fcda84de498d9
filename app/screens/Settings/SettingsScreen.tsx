import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {BackupSection} from '../../components/backup/BackupSection';
import {ListRow} from '../../components/ListRow';
import {LockSection} from '../../components/lock/LockSection';
import {Screen} from '../../components/Screen';
import {SectionCard} from '../../components/SectionCard';
import {SelectRow} from '../../components/SelectRow';
import {DisplaySection} from '../../components/settings/DisplaySection';
import {ReadAloudSection} from '../../components/settings/ReadAloudSection';
import {ShareFileSection} from '../../components/shareFile/ShareFileSection';
import {TimerSoundRow} from '../../components/timer/TimerSoundRow';
import {usePreferences} from '../../context/PreferencesContext';

export function SettingsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {preferences, updatePreferences} = usePreferences();

  return (
    <Screen title={t('tabs.Settings')} hasTabBar>
      <BackupSection />
      <DisplaySection />
      <SectionCard icon={faListCheck} title={t('settings.schedulesAndTimer')}>
        <SelectRow
          label={t('settings.defaultFormat')}
          options={(['review', 'presentation'] as const).map(value => ({
            value,
            label: t(`formats.${value}`),
            description: t(`formats.descriptions.${value}`),
          }))}
          value={preferences.defaultFormat}
          onChange={defaultFormat => updatePreferences({defaultFormat})}
        />
        <TimerSoundRow />
      </SectionCard>
      <ReadAloudSection />
      <SectionCard icon={faUsers} title={t('learners.title')}>
        <ListRow
          label={t('learners.manage')}
          description={t('learners.purpose')}
          onPress={() => navigation.navigate('Learners')}
        />
      </SectionCard>
      <LockSection />
      <ShareFileSection />
      <SectionCard icon={faCircleInfo} title={t('settings.about')}>
        <AppText variant="label" color="secondaryText">
          {t('settings.privacy')}
        </AppText>
        <ListRow
          label={t('settings.credits')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SectionCard>
    </Screen>
  );
}
