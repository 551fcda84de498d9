import {faSliders} from '@fortawesome/free-solid-svg-icons/faSliders';
import {faSquare} from '@fortawesome/free-solid-svg-icons/faSquare';
import {faTableCells} from '@fortawesome/free-solid-svg-icons/faTableCells';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {usePreferences} from '../../context/PreferencesContext';
import {radii, spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Dialog} from '../Dialog';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {OptionCards} from '../OptionCards';

const densities = [
  {value: 'large', icon: faSquare},
  {value: 'medium', icon: faTableCellsLarge},
  {value: 'small', icon: faTableCells},
] as const;

/** Opens the picture size setting and the way to tag management. */
export function LibraryOptionsButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {preferences, updatePreferences} = usePreferences();
  const [isOpen, setIsOpen] = useState(false);

  const openTags = () => {
    setIsOpen(false);
    navigation.navigate('Tags');
  };

  return (
    <>
      <IconButton
        variant="tinted"
        icon={faSliders}
        label={t('library.options.title')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog
          title={t('library.options.title')}
          onClose={() => setIsOpen(false)}>
          <View style={styles.density}>
            <AppText weight="medium">{t('library.options.density')}</AppText>
            <OptionCards
              label={t('library.options.density')}
              options={densities.map(density => ({
                ...density,
                label: t(`library.options.densities.${density.value}`),
              }))}
              value={preferences.gridDensity}
              onChange={gridDensity => updatePreferences({gridDensity})}
            />
          </View>
          <ListRow
            leading={<Icon icon={faTags} size={20} />}
            label={t('library.tags.manage')}
            description={t('library.tags.managePurpose')}
            onPress={openTags}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radii.input},
  density: {gap: spacing.sm},
});
