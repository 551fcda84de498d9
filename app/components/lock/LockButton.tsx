import {faLockOpen} from '@fortawesome/free-solid-svg-icons/faLockOpen';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLock} from '../../context/LockContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useIsLinkedActivity} from '../../hooks/useIsLinkedActivity';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {LockGuideDialog} from './LockGuideDialog';

export function LockButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {updateLock} = useLock();
  const isLinked = useIsLinkedActivity();
  const {preferences, updatePreferences} = usePreferences();
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  const lockPlayer = () => {
    const routes = navigation.getState()?.routes ?? [];
    // A linked activity can be left under the lock, so a relaunch opens its schedule.
    const lockedRoutes = isLinked ? routes.slice(0, -1) : routes;
    updateLock({
      lockedRoutes: lockedRoutes.map(({name, params}) => ({name, params})),
    });
  };

  return (
    <>
      <IconButton
        variant="header"
        icon={faLockOpen}
        label={t('lock.lock')}
        onPress={
          preferences.hasSeenLockGuide ? lockPlayer : () => setIsGuideOpen(true)
        }
      />
      {isGuideOpen && (
        <LockGuideDialog onClose={() => setIsGuideOpen(false)}>
          <Button
            label={t('lock.lockNow')}
            onPress={() => {
              updatePreferences({hasSeenLockGuide: true});
              lockPlayer();
            }}
          />
        </LockGuideDialog>
      )}
    </>
  );
}
