import {useQuery} from '@tanstack/react-query';

import {starterImages} from '../content/starterImages';
import {useRepositories} from '../context/RepositoriesContext';
import {deduplicateTagNames, listTagNames} from '../domain/library';
import type {Tag} from '../domain/records';
import {toTagKey} from '../domain/tagKey';
import {useInvalidatingMutation} from './useInvalidatingMutation';

const starterTagNames = listTagNames(starterImages);

/** The caregiver's tags, in alphabetical order. */
function useOwnTags() {
  const {tags} = useRepositories();
  return useQuery({queryKey: ['images', 'tags'], queryFn: () => tags.list()});
}

/** The name of every tag: the caregiver's, then the starter images'. */
export function useTagNames(): string[] {
  const {data: ownTags = []} = useOwnTags();
  return deduplicateTagNames([
    ...ownTags.map(tag => tag.name),
    ...starterTagNames,
  ]);
}

/** The caregiver's tags, each with the ids of the images that the caregiver put it on. */
export function useTagsWithImageIds() {
  const {tags} = useRepositories();

  return useQuery({
    queryKey: ['images', 'tagsWithImageIds'],
    queryFn: async () => {
      const tagsById = new Map<string, Tag & {imageIds: string[]}>(
        (await tags.list()).map(tag => [tag.id, {...tag, imageIds: []}]),
      );
      for (const {imageId, tagId} of await tags.listImageTags()) {
        tagsById.get(tagId)?.imageIds.push(imageId);
      }
      return [...tagsById.values()];
    },
  });
}

/** Adds or removes one of the caregiver's tags on an image. */
export function useSetImageTag(imageId: string) {
  const {tags} = useRepositories();

  return useInvalidatingMutation(
    ['images'],
    async ({name, isSet}: {name: string; isSet: boolean}) => {
      const otherNames = (await tags.listForImage(imageId))
        .filter(tag => tag.id !== toTagKey(name))
        .map(tag => tag.name);
      await tags.setForImage(
        imageId,
        isSet ? [...otherNames, name] : otherNames,
      );
    },
  );
}

export function useRenameTag() {
  const {tags} = useRepositories();
  return useInvalidatingMutation(
    ['images'],
    ({id, name}: {id: string; name: string}) => tags.rename(id, name),
  );
}

export function useDeleteTag() {
  const {tags} = useRepositories();
  return useInvalidatingMutation(['images'], (id: string) => tags.delete(id));
}
