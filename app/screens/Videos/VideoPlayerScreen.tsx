import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorState} from '../../components/ErrorState';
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

  const retryPlayback = () => {
    setHasFailed(false);
    videoQuery.refetch();
  };

  return (
    <PlayerScreen title={videoQuery.data?.title ?? t('videos.player.title')}>
      <QueryContent query={videoQuery}>
        {video => {
          if (video === null) {
            return <MissingState />;
          }
          return hasFailed || !video.hasFile ? (
            <ErrorState
              title={t('videos.player.missingFileTitle')}
              message={t('videos.player.missingFileMessage')}
              onRetry={retryPlayback}
            />
          ) : (
            <VideoPlaybackView
              video={video}
              onError={() => setHasFailed(true)}
            />
          );
        }}
      </QueryContent>
    </PlayerScreen>
  );
}
