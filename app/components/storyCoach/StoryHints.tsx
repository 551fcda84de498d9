import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getLesson} from '../../content/academy/academyModules';
import {useStyles} from '../../context/ThemeContext';
import {listStoryHints, type StoryHint} from '../../domain/storyCoach';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {SectionCard} from '../SectionCard';
import {Touchable} from '../Touchable';

interface StoryHintsProps {
  pageTexts: string[];
  /** Limits the hints to one page. */
  pageIndex?: number;
}

/** The story coach's advice on a draft. It renders nothing when there is none. */
export function StoryHints({pageTexts, pageIndex}: StoryHintsProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const hints = listStoryHints(pageTexts, pageIndex);
  const isWholeStory = pageIndex === undefined;

  if (hints.length === 0) {
    return null;
  }
  const rows = (
    <View style={styles.rows}>
      {hints.map(hint => (
        <HintRow key={hint.rule} hint={hint} showsPages={isWholeStory} />
      ))}
    </View>
  );
  return isWholeStory ? (
    <SectionCard
      icon={faLightbulb}
      title={t('storyCoach.title', {count: hints.length})}>
      {rows}
      <AppText variant="caption" color="secondaryText">
        {t('storyCoach.note')}
      </AppText>
    </SectionCard>
  ) : (
    rows
  );
}

function HintRow({hint, showsPages}: {hint: StoryHint; showsPages: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {rule, excerpt, lesson, pageIndexes} = hint;

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('HintLesson', lesson)}
      style={styles.row}>
      <View style={styles.text}>
        {showsPages && (
          <AppText
            variant="caption"
            weight="medium"
            color="secondaryText"
            numberOfLines={1}>
            {t('storyCoach.pages', {
              count: pageIndexes.length,
              pageNumbers: pageIndexes.map(index => index + 1).join(', '),
            })}
          </AppText>
        )}
        <AppText variant="label">
          {t(`storyCoach.rules.${rule}`, {excerpt})}
        </AppText>
        <AppText variant="label" weight="medium" color="accent">
          {t('storyCoach.lesson', {title: getLesson(lesson).title})}
        </AppText>
      </View>
      <Icon icon={faChevronRight} size={13} />
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    rows: {gap: spacing.sm},
    row: {
      minHeight: touchSizes.standard,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.tint,
    },
    text: {flex: 1, gap: 2},
  });
