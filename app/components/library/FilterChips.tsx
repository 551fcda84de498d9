import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {getFilterKey, type ImageFilter} from '../../domain/library';
import {ALL_IMAGES} from '../../hooks/useImageBrowser';
import {spacing} from '../../styles/metrics';
import {Chip} from '../Chip';

interface FilterChipsProps {
  filters: ImageFilter[];
  selectedFilter: ImageFilter;
  onChange: (filter: ImageFilter) => void;
}

/** One filter applies at a time. Tapping it again shows all pictures. */
export function FilterChips({
  filters,
  selectedFilter,
  onChange,
}: FilterChipsProps) {
  const {t} = useTranslation();

  const getLabel = (filter: ImageFilter) =>
    filter.type === 'tag'
      ? filter.name
      : t(`library.filters.${filter.type === 'kind' ? filter.kind : 'all'}`);

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('library.filters.label')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}>
      {filters.map(filter => {
        const key = getFilterKey(filter);
        const isSelected = key === getFilterKey(selectedFilter);
        return (
          <Chip
            key={key}
            label={getLabel(filter)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? ALL_IMAGES : filter)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
