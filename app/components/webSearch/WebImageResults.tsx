import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImageEntry} from '../../domain/images';
import {
  ImageDownloadError,
  useAddWebImage,
  useWebImages,
} from '../../hooks/useWebImages';
import {DiskFullError} from '../../services/files/DiskFullError';
import type {
  ImageSearch,
  WebImage,
} from '../../services/imageSearch/ImageSearch';
import {spacing} from '../../styles/metrics';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {FieldError} from '../FieldError';
import {LoadingState} from '../LoadingState';
import {WebImageGrid} from './WebImageGrid';

interface WebImageResultsProps {
  imageSearch: ImageSearch;
  text: string;
  onClearText: () => void;
  onAdded: (image: ImageEntry) => void;
}

function getAddFailureKey(error: Error) {
  if (error instanceof DiskFullError) {
    return 'errors.storageFull.title';
  }
  return error instanceof ImageDownloadError
    ? 'webSearch.offline.title'
    : 'webSearch.addFailed';
}

export function WebImageResults({
  imageSearch,
  text,
  onClearText,
  onAdded,
}: WebImageResultsProps) {
  const {t} = useTranslation();
  const {query, results} = useWebImages(imageSearch, text);
  const addition = useAddWebImage(imageSearch);
  const images = results.data ?? [];

  const addImage = (image: WebImage) => {
    if (!addition.isPending) {
      addition.mutate(image, {onSuccess: entry => entry && onAdded(entry)});
    }
  };

  if (query === '') {
    return (
      <EmptyState
        imageIds={['hedgehog', 'trumpet', 'sunflower']}
        title={t('webSearch.intro.title')}
        message={t('webSearch.intro.message')}
      />
    );
  }
  if (results.isFetching && images.length === 0) {
    return <LoadingState />;
  }
  if (results.isError) {
    return (
      <EmptyState
        imageIds={['satellite-dish']}
        title={t('webSearch.offline.title')}
        message={t('webSearch.offline.message')}>
        <Button
          icon={faRotateRight}
          label={t('common.retry')}
          onPress={results.refetch}
        />
      </EmptyState>
    );
  }
  if (images.length === 0) {
    return (
      <EmptyState
        imageIds={['magnifying-glass']}
        title={t('webSearch.noResults.title')}
        message={t('webSearch.noResults.message', {query})}>
        <Button
          variant="outline"
          label={t('webSearch.noResults.clear')}
          onPress={onClearText}
        />
      </EmptyState>
    );
  }
  return (
    <>
      {addition.error && images.includes(addition.variables) && (
        <View style={styles.error}>
          <FieldError message={t(getAddFailureKey(addition.error))} />
        </View>
      )}
      <WebImageGrid
        key={query}
        images={images}
        addingId={addition.isPending ? addition.variables.id : null}
        onPressImage={addImage}
      />
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
