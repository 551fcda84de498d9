import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {TagRow} from '../../components/library/TagRow';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {useTagNames, useTagsWithImageIds} from '../../hooks/useTags';

export function TagsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tagNames = useTagNames();

  return (
    <Screen title={t('library.tags.title')}>
      <QueryContent query={useTagsWithImageIds()}>
        {tags =>
          tags.length === 0 ? (
            <EmptyState
              imageIds={['apple', 'folder', 'teddy-bear']}
              title={t('library.tags.emptyTitle')}
              message={t('library.tags.emptyMessage')}>
              <Button
                label={t('library.tags.browse')}
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          ) : (
            <>
              <AppText variant="label" color="secondaryText">
                {t('library.tags.hint')}
              </AppText>
              {tags.map(tag => (
                <TagRow key={tag.id} tag={tag} tagNames={tagNames} />
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
