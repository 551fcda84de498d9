import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {StyleSheet, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {Learner} from '../../domain/records';
import {radii} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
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
      <Icon icon={learner ? faUser : faUsers} size={size / 2} />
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
