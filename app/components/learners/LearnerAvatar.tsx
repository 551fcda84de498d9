import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {Learner} from '../../domain/records';
import {truncateText} from '../../domain/text';
import {radii} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Thumbnail} from '../Picture';

interface LearnerAvatarProps {
  /** Null stands for everyone. */
  learner: Learner | null;
  size?: number;
}

export function LearnerAvatar({learner, size = 44}: LearnerAvatarProps) {
  const styles = useStyles(createStyles);

  if (learner?.imageId) {
    return <Thumbnail imageId={learner.imageId} size={size} isRound />;
  }
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      {learner ? (
        <AppText variant="subtitle" color="accent" allowFontScaling={false}>
          {truncateText(learner.name, 1).toUpperCase()}
        </AppText>
      ) : (
        <Icon icon={faUsers} size={size / 2} />
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.tint,
    },
  });
