import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {Transfer} from '../../hooks/useTransfer';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {ProgressBar} from '../ProgressBar';
import {Row} from '../Row';

interface TransferProgressProps {
  label: string;
  transfer: Transfer;
}

export function TransferProgress({label, transfer}: TransferProgressProps) {
  const {t} = useTranslation();
  const {percent, isCanceled, cancelTransfer} = transfer;
  useAnnouncement(label);
  // The system suspends the app, and with it the transfer, when the screen locks.
  useKeepAwake();

  return (
    <>
      <Row>
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <AppText color="secondaryText">
          {t('shareFile.percent', {percent})}
        </AppText>
      </Row>
      <ProgressBar ratio={percent / 100} label={label} color="accent" />
      <Button
        variant="outline"
        label={t('common.cancel')}
        isBusy={isCanceled}
        onPress={cancelTransfer}
      />
    </>
  );
}

const styles = StyleSheet.create({label: {flex: 1}});
