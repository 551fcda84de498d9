import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useServices} from '../context/ServicesContext';
import {useStyles} from '../context/ThemeContext';
import {DatabaseTooNewError, MigrationError} from '../database/errors';
import {DiskFullError} from '../services/files/DiskFullError';
import type {Theme} from '../styles/theme';
import {ErrorState} from './ErrorState';

function classifyError(error: unknown) {
  if (error instanceof DatabaseTooNewError) {
    return 'databaseTooNew';
  }
  const rootCause = error instanceof MigrationError ? error.cause : error;
  if (rootCause instanceof DiskFullError) {
    return 'storageFull';
  }
  return error instanceof MigrationError ? 'migration' : 'crash';
}

/** The root error boundary's screen, for a failed start-up or a rendering error. */
export function FailureScreen({error, resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const {splashScreen} = useServices();
  const styles = useStyles(createStyles);
  const cause = classifyError(error);
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <SafeAreaView style={styles.page}>
      <ErrorState
        title={t(`errors.${cause}.title`)}
        message={t(`errors.${cause}.message`)}
        onRetry={resetErrorBoundary}
      />
    </SafeAreaView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({page: {flex: 1, backgroundColor: colors.page}});
