import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';

const FACTS = [
  {name: 'contents', icon: faImages},
  {name: 'access', icon: faLock},
  {name: 'history', icon: faClockRotateLeft},
] as const;

export function BackupPrivacyCard() {
  const {t} = useTranslation();

  return (
    <SectionCard icon={faCloud} title={t('account.privacy.title')}>
      {FACTS.map(({name, icon}) => (
        <Row key={name}>
          <Icon icon={icon} size={17} color="secondaryText" />
          <AppText variant="label" style={styles.text}>
            {t(`account.privacy.${name}`)}
          </AppText>
        </Row>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
