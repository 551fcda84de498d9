import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../components/ErrorState';
import {IconButton} from '../../components/IconButton';
import {MissingState} from '../../components/MissingState';
import {PlayerScreen} from '../../components/lock/PlayerScreen';
import {QueryContent} from '../../components/QueryContent';
import {VideoPlaybackView} from '../../components/videos/VideoPlaybackView';
import {useVideo} from '../../hooks/useVideos';

export function VideoPlayerScreen({
  route,
}: StaticScreenProps<{videoId: string}>) {
  const {t} = useTranslation();
  const videoQuery = useVideo(route.params.videoId);
  const [hasFailed, setHasFailed] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const isPlayable = videoQuery.data?.hasFile === true && !hasFailed;

  const retryPlayback = () => {
    setHasFailed(false);
    videoQuery.refetch();
  };

  return (
    <PlayerScreen
      title={videoQuery.data?.title ?? t('videos.player.title')}
      isFullScreen={isFullScreen && isPlayable}
      trailing={
        isPlayable && (
          <IconButton
            variant="header"
            icon={faExpand}
            label={t('videos.player.fullScreen')}
            onPress={() => setIsFullScreen(true)}
          />
        )
      }>
      <QueryContent query={videoQuery}>
        {video => {
          if (video === null) {
            return <MissingState />;
          }
          return !isPlayable ? (
            <ErrorState
              title={t('videos.player.missingFileTitle')}
              message={t('videos.player.missingFileMessage')}
              onRetry={retryPlayback}
            />
          ) : (
            <VideoPlaybackView
              video={video}
              isFullScreen={isFullScreen}
              onExitFullScreen={() => setIsFullScreen(false)}
              onError={() => setHasFailed(true)}
            />
          );
        }}
      </QueryContent>
    </PlayerScreen>
  );
}
