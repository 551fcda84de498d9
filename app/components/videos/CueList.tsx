import {useEffect, useRef} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {useStyles} from '../../context/ThemeContext';
import type {Cue} from '../../domain/videos';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface CueListProps {
  cues: Cue[];
  currentCue: Cue | undefined;
  onSelect: (cue: Cue) => void;
}

/** A clip's steps. The current one is marked and kept in view. */
export function CueList({cues, currentCue, onSelect}: CueListProps) {
  const styles = useStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollViewInstance>(null);
  const offsetsByCue = useRef(new Map<Cue | undefined, number>());

  useEffect(() => {
    scrollView.current?.scrollTo({
      y: offsetsByCue.current.get(currentCue) ?? 0,
      animated: !isMotionReduced,
    });
  }, [currentCue, isMotionReduced]);

  return (
    <ScrollView ref={scrollView} style={styles.list}>
      {cues.map((cue, index) => {
        const isCurrent = cue === currentCue;
        return (
          <Touchable
            key={cue.startSec}
            role="radio"
            aria-checked={isCurrent}
            onLayout={({nativeEvent}) =>
              offsetsByCue.current.set(cue, nativeEvent.layout.y)
            }
            onPress={() => onSelect(cue)}
            style={[styles.row, isCurrent && styles.currentRow]}>
            <View style={[styles.number, isCurrent && styles.currentNumber]}>
              <AppText
                variant="label"
                weight="semibold"
                color={isCurrent ? 'onFill' : 'secondaryText'}
                maxFontSizeMultiplier={1.2}>
                {index + 1}
              </AppText>
            </View>
            <AppText
              weight="medium"
              color={isCurrent ? 'text' : 'secondaryText'}
              style={styles.text}>
              {cue.text}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    list: {flex: 1},
    row: {
      minHeight: touchSizes.standard,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
    },
    currentRow: {backgroundColor: colors.tint},
    number: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    currentNumber: {backgroundColor: colors.fill, borderColor: colors.fill},
    text: {flex: 1},
  });
