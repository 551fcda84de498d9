import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Dialog} from '../Dialog';
import {Icon} from '../Icon';

const topics = [
  {name: 'effect', icon: faLock},
  {name: 'unlocking', icon: faHandPointer},
  {name: 'device', icon: faMobileScreen},
] as const;

interface LockGuideDialogProps {
  onClose: () => void;
  /** The closing button. */
  children: ReactNode;
}

export function LockGuideDialog({onClose, children}: LockGuideDialogProps) {
  const {t} = useTranslation();

  return (
    <Dialog title={t('lock.title')} onClose={onClose} footer={children}>
      {topics.map(({name, icon}) => (
        <View key={name} style={styles.topic}>
          <Icon icon={icon} size={22} />
          <View style={styles.text}>
            <AppText weight="semibold">{t(`lock.guide.${name}.title`)}</AppText>
            <AppText variant="label" color="secondaryText">
              {t(`lock.guide.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  topic: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
