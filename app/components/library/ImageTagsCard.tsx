import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getStarterImage} from '../../content/starterImages';
import type {ImageEntry} from '../../domain/images';
import {useSetImageTag} from '../../hooks/useTags';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {SectionCard} from '../SectionCard';
import {AddTagDialog} from './AddTagDialog';
import {TagPill} from './TagPill';

export function ImageTagsCard({image}: {image: ImageEntry}) {
  const {t} = useTranslation();
  const {mutate: setTag} = useSetImageTag(image.id);
  const [isAdding, setIsAdding] = useState(false);
  const bundledNames = getStarterImage(image.id)?.tags ?? [];

  return (
    <SectionCard
      icon={faTags}
      title={t('library.tags.title')}
      action={
        <Button
          variant="text"
          icon={faPlus}
          label={t('library.tags.add')}
          onPress={() => setIsAdding(true)}
        />
      }>
      {image.tags.length === 0 ? (
        <AppText variant="label" color="secondaryText">
          {t('library.tags.none')}
        </AppText>
      ) : (
        <View style={styles.tags}>
          {image.tags.map(name => (
            <TagPill
              key={name}
              name={name}
              onRemove={
                bundledNames.includes(name)
                  ? undefined
                  : () => setTag({name, isSet: false})
              }
            />
          ))}
        </View>
      )}
      {isAdding && (
        <AddTagDialog image={image} onClose={() => setIsAdding(false)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
