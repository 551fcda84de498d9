import {useDeferredValue, useMemo, useState} from 'react';

import type {QueryState} from '../components/QueryContent';
import type {ImageEntry} from '../domain/images';
import {filterImages, getFilterKey, type ImageFilter} from '../domain/library';
import {createSearchIndex, searchRecords} from '../domain/search/searchIndex';
import {useFirstLibraryPage, useLibraryImages} from './useLibraryImages';
import {useTagNames} from './useTags';

export const ALL_IMAGES: ImageFilter = {type: 'all'};

/** The search text and filter of a picture grid, and the pictures that match both. */
export function useImageBrowser() {
  const [text, setText] = useState('');
  const [chosenFilter, setFilter] = useState(ALL_IMAGES);
  const query = useDeferredValue(text.trim());
  const isSearching = query !== '';

  const firstPage = useFirstLibraryPage();
  const library = useLibraryImages({enabled: firstPage.isSuccess});
  const hasOwnImages = firstPage.data?.at(0)?.kind === 'own';

  const filters: ImageFilter[] = [
    ALL_IMAGES,
    ...(hasOwnImages ? [{type: 'kind', kind: 'own'} as const] : []),
    ...useTagNames().map(name => ({type: 'tag', name}) as const),
    {type: 'kind', kind: 'photo'},
  ];
  // The chosen tag may have been renamed or deleted on another screen.
  const filter = filters.map(getFilterKey).includes(getFilterKey(chosenFilter))
    ? chosenFilter
    : ALL_IMAGES;

  const filteredImages = useMemo(
    () => library.data && filterImages(library.data, filter),
    [library.data, filter],
  );
  const searchIndex = useMemo(
    () =>
      isSearching && filteredImages ? createSearchIndex(filteredImages) : null,
    [filteredImages, isSearching],
  );
  const matches = useMemo(
    () => (searchIndex ? searchRecords(searchIndex, query) : filteredImages),
    [searchIndex, filteredImages, query],
  );

  const isNarrowed = isSearching || filter.type !== 'all';
  const results: QueryState<ImageEntry[]> = {
    data: matches ?? (isNarrowed ? undefined : firstPage.data),
    isError: firstPage.isError || library.isError,
    refetch: () => Promise.all([firstPage.refetch(), library.refetch()]),
  };

  return {
    text,
    setText,
    query,
    filters,
    filter,
    setFilter,
    isNarrowed,
    results,
  };
}
