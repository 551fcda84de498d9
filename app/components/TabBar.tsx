import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {radii, spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {CreateDialog} from './items/CreateDialog';
import {Touchable} from './Touchable';

const tabs = [
  {name: 'Search', icon: faMagnifyingGlass},
  {name: 'Create', icon: faCirclePlus},
  {name: 'Home', icon: faHouse},
  {name: 'Timer', icon: faHourglassHalf},
  {name: 'Settings', icon: faGear},
] as const;

export function TabBar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const [isCreating, setIsCreating] = useState(false);

  const openTab = (name: (typeof tabs)[number]['name']) => {
    if (name === 'Create') {
      setIsCreating(true);
    } else {
      navigation.navigate(name, undefined, {pop: true});
    }
  };

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.bar}>
      <View role="tablist" style={styles.row}>
        {tabs.map(({name, icon}) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={route.name === name}
            onPress={() => openTab(name)}
            style={[
              styles.tab,
              isLandscape && styles.landscapeTab,
              route.name === name && styles.selected,
            ]}>
            <Icon icon={icon} size={21} color="onFill" />
            <AppText
              variant="caption"
              weight="semibold"
              color="onFill"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {isCreating && <CreateDialog onClose={() => setIsCreating(false)} />}
    </SafeAreaView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {backgroundColor: colors.fill},
    row: {
      width: '100%',
      maxWidth: 640,
      alignSelf: 'center',
      flexDirection: 'row',
      padding: spacing.xs,
    },
    tab: {
      flex: 1,
      minHeight: 56,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.card,
    },
    landscapeTab: {
      minHeight: touchSizes.header,
      flexDirection: 'row',
      gap: spacing.sm,
    },
    selected: {backgroundColor: 'rgba(0, 0, 0, 0.25)'},
  });
