import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';

const FACTS = [
  {name: 'contents', icon: faImages},
  {name: 'access', icon: faLock},
  {name: 'history', icon: faClockRotateLeft},
] as const;

/** What the server stores, who can see it, and for how long. */
export function BackupFacts() {
  const {t} = useTranslation();

  return FACTS.map(({name, icon}) => (
    <Row key={name}>
      <Icon icon={icon} />
      <AppText variant="label" style={styles.text}>
        {t(`backup.facts.${name}`)}
      </AppText>
    </Row>
  ));
}

const styles = StyleSheet.create({text: {flex: 1}});
