import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {linkIcons} from '../../constants/linkIcons';
import type {StepLink} from '../../domain/records';
import {useDurationFormatter} from '../../hooks/useDurationFormatter';
import {useItem} from '../../hooks/useItems';
import {useVideos} from '../../hooks/useVideos';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';

/** Names the activity that a step opens. */
export function LinkLabel({link}: {link: StepLink}) {
  const formatDuration = useDurationFormatter();

  return (
    <Row style={styles.row}>
      <Icon icon={linkIcons[link.type]} size={12} color="secondaryText" />
      <AppText
        variant="label"
        color="secondaryText"
        numberOfLines={1}
        style={styles.text}>
        {link.type === 'timer' && formatDuration(link.durationSec)}
        {link.type === 'clip' && <ClipTitle videoId={link.targetId} />}
        {(link.type === 'board' || link.type === 'story') && (
          <ItemTitle type={link.type} itemId={link.targetId} />
        )}
      </AppText>
    </Row>
  );
}

function ClipTitle({videoId}: {videoId: string}) {
  const {t} = useTranslation();
  return (
    useVideos().data?.find(video => video.id === videoId)?.title ??
    t('editor.link.types.clip')
  );
}

function ItemTitle({type, itemId}: {type: 'board' | 'story'; itemId: string}) {
  const {t} = useTranslation();
  return useItem(itemId).data?.title ?? t(`editor.link.types.${type}`);
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs},
  text: {flexShrink: 1},
});
