import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {Lesson} from '../../domain/academy';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconLabel} from './IconLabel';
import {IllustratedCard} from './IllustratedCard';

export function LessonContent({lesson}: {lesson: Lesson}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {imageId, title, paragraphs, example, exercise} = lesson;

  return (
    <>
      <IllustratedCard imageId={imageId}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {paragraphs.map(paragraph => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </IllustratedCard>
      {example && (
        <Card>
          <View style={styles.sample}>
            <IconLabel
              icon={faCircleXmark}
              label={t('academy.lesson.before')}
              color="secondaryText"
            />
            <AppText color="secondaryText">{example.before}</AppText>
          </View>
          <View style={[styles.sample, styles.improvedSample]}>
            <IconLabel
              icon={faCircleCheck}
              label={t('academy.lesson.after')}
              color="success"
            />
            <AppText weight="medium">{example.after}</AppText>
          </View>
          <AppText variant="label" color="secondaryText">
            {example.explanation}
          </AppText>
        </Card>
      )}
      {exercise && (
        <Card style={styles.exercise}>
          <IconLabel
            icon={faPen}
            label={t('academy.lesson.exercise')}
            color="accent"
          />
          <AppText>{exercise}</AppText>
        </Card>
      )}
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    sample: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.page,
      backgroundColor: colors.page,
    },
    improvedSample: {borderColor: colors.success, backgroundColor: colors.card},
    exercise: {gap: spacing.xs, backgroundColor: colors.tint},
  });
