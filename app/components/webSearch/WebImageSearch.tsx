import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {ImageEntry} from '../../domain/images';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Overlay} from '../Overlay';
import {Screen} from '../Screen';
import {SearchField} from '../SearchField';
import {WebImageResults} from './WebImageResults';

interface WebImageSearchProps {
  initialQuery?: string;
  /** The caller closes the search. */
  onAdded(image: ImageEntry): void;
  onClose(): void;
}

export function WebImageSearch(props: WebImageSearchProps) {
  const {t} = useTranslation();

  return (
    <Overlay onClose={props.onClose}>
      <Screen
        title={t('webSearch.title')}
        layout="bare"
        leading="close"
        onLeadingPress={props.onClose}>
        <SearchContent {...props} />
      </Screen>
    </Overlay>
  );
}

function SearchContent({
  initialQuery = '',
  onAdded,
  onClose,
}: WebImageSearchProps) {
  const {t} = useTranslation();
  const {imageSearch} = useServices();
  const [text, setText] = useState(initialQuery);

  if (imageSearch === null) {
    return (
      <EmptyState
        imageIds={['globe']}
        title={t('webSearch.noServer.title')}
        message={t('webSearch.noServer.message')}>
        <Button label={t('common.ok')} onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <>
      <SearchField
        label={t('webSearch.field')}
        value={text}
        onChangeText={setText}
        autoFocus={initialQuery === ''}
        containerStyle={styles.field}
      />
      <WebImageResults
        imageSearch={imageSearch}
        text={text}
        onClearText={() => setText('')}
        onAdded={onAdded}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {margin: spacing.lg, marginBottom: spacing.sm},
});
