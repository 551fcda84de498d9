import {useTranslation} from 'react-i18next';

import type {VideoEntry} from '../../domain/videos';
import {useDeleteVideo, useRenameVideo} from '../../hooks/useVideos';
import {RenameDeleteMenu} from '../library/RenameDeleteMenu';

export function VideoMenuButton({video}: {video: VideoEntry}) {
  const {t} = useTranslation();
  const {mutate: renameVideo} = useRenameVideo();
  const {mutate: deleteVideo} = useDeleteVideo();

  return (
    <RenameDeleteMenu
      name={video.title}
      renameTitle={t('videos.rename')}
      deleteMessage={t('videos.deleteMessage')}
      onRename={(title, onSuccess) =>
        renameVideo({id: video.id, title}, {onSuccess})
      }
      onDelete={() => deleteVideo(video.id)}
    />
  );
}
