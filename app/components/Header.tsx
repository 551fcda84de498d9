import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useStyles} from '../context/ThemeContext';
import {useTextWidthEstimator} from '../hooks/useTextWidthEstimator';
import {spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

const MAX_FONT_SCALE = 1.3;

export interface HeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  /** Replaces going back as the action of the leading button. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const [trailingWidth, setTrailingWidth] = useState(0);
  // Equal sides center the title. A long title takes room from the leading side first.
  const sideWidth = Math.max(touchSizes.standard, trailingWidth);
  const estimateWidth = useTextWidthEstimator('title', MAX_FONT_SCALE);
  const {width} = useWindowDimensions();
  const fitsOneLine =
    estimateWidth(title) <= width - 2 * (sideWidth + spacing.sm);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
      <View style={styles.row}>
        <View style={[styles.side, styles.leading, {flexBasis: sideWidth}]}>
          {leading !== 'none' && (
            <IconButton
              variant="header"
              icon={leading === 'back' ? faArrowLeft : faXmark}
              label={t(`common.${leading}`)}
              onPress={onLeadingPress ?? (() => navigation.goBack())}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant={fitsOneLine ? 'title' : 'subtitle'}
          weight="bold"
          color="onFill"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>

        <View style={[styles.side, styles.trailing, {flexBasis: sideWidth}]}>
          <View
            onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
            style={styles.actions}>
            {trailing}
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A text action at the end of the header, such as Save. */
export function HeaderButton({label, onPress, disabled}: HeaderButtonProps) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <AppText
        variant="button"
        color="onFill"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    header: {backgroundColor: colors.fill},
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
    },
    side: {
      flexGrow: 1,

      minWidth: touchSizes.standard,
      height: touchSizes.standard,
    },
    leading: {flexShrink: 1000},
    trailing: {flexDirection: 'row', justifyContent: 'flex-end'},
    actions: {flexDirection: 'row', alignItems: 'center'},
    title: {flexShrink: 1},
    button: {
      minHeight: touchSizes.header,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
    },
  });
