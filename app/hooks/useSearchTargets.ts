import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {QueryState} from '../components/QueryContent';
import {itemKinds} from '../constants/itemKinds';
import {listBundledItems} from '../content/bundledItems';
import {summarizeItem} from '../domain/items';
import type {ItemKind, ItemSummary} from '../domain/records';
import {
  createSearchIndex,
  type Searchable,
  type SearchIndex,
} from '../domain/search/searchIndex';
import {useItemNavigation} from './useItemNavigation';
import {useAllItemSummaries} from './useItems';
import {useLibraryImages} from './useLibraryImages';
import {useVideos} from './useVideos';

/** Something that the Search screen can find and open. */
export interface SearchTarget extends Searchable {
  type: ItemKind | 'video' | 'picture';
  id: string;
  typeName: string;
  imageId: string;
}

/** One index for items and videos, whose matches are listed first, and one for pictures. */
export function useSearchIndexes(): QueryState<SearchIndex<SearchTarget>[]> {
  const {t} = useTranslation();
  const queries = [
    useAllItemSummaries(),
    useVideos(),
    useLibraryImages(),
  ] as const;
  const [{data: ownItems}, {data: videos}, {data: images}] = queries;

  const data = useMemo(() => {
    if (!ownItems || !videos || !images) {
      return undefined;
    }
    const describeItem = (
      {id, kind, title, previewImageIds}: ItemSummary,
      label: 'name' | 'bundledName',
    ) => ({
      type: kind,
      id,
      name: title,
      typeName: t(`items.${kind}.${label}`),
      imageId: previewImageIds[0] ?? itemKinds[kind].symbolImageId,
    });
    const bundledItems = (['schedule', 'board', 'story'] as const)
      .flatMap(listBundledItems)
      .map(summarizeItem);

    return [
      createSearchIndex<SearchTarget>([
        ...ownItems.map(item => describeItem(item, 'name')),
        ...bundledItems.map(item => describeItem(item, 'bundledName')),
        ...videos.map(({id, title}) => ({
          type: 'video' as const,
          id,
          name: title,
          typeName: t('search.video'),
          imageId: 'clapperboard',
        })),
      ]),
      createSearchIndex<SearchTarget>(
        images.map(image => ({
          ...image,
          type: 'picture',
          typeName: t('search.picture'),
          imageId: image.id,
        })),
      ),
    ];
  }, [ownItems, videos, images, t]);

  return {
    data,
    isError: queries.some(query => query.isError),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}

export function useOpenSearchTarget() {
  const navigation = useNavigation();
  const {openItem} = useItemNavigation();

  return ({type, id}: SearchTarget) => {
    switch (type) {
      case 'picture':
        return navigation.navigate('ImageDetail', {imageId: id});
      case 'video':
        return navigation.navigate('VideoPlayer', {videoId: id});
      default:
        return openItem({id, kind: type});
    }
  };
}
