import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatCountdown} from '../../domain/duration';
import {AppText} from '../AppText';

/** Cell widths, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.7;
const COLON_WIDTH_RATIO = 0.34;

interface CountdownTextProps {
  remainingSec: number;
  fontSize: number;
}

/** Lexend's digits differ in width, so each is set in a cell of fixed width. */
export function CountdownText({remainingSec, fontSize}: CountdownTextProps) {
  const {t} = useTranslation();
  const time = formatCountdown(remainingSec);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('timer.remaining', {time})}
      style={styles.row}>
      {[...time].map((character, index) => (
        <AppText
          key={index}
          weight="bold"
          align="center"
          allowFontScaling={false}
          style={{
            width:
              fontSize *
              (character === ':' ? COLON_WIDTH_RATIO : DIGIT_WIDTH_RATIO),
            fontSize,
            lineHeight: fontSize * 1.2,
          }}>
          {character}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
