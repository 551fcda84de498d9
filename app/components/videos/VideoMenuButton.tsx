import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {VideoEntry} from '../../domain/videos';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {useDeleteVideo} from '../../hooks/useVideos';
import {MenuButton} from '../MenuButton';
import {NameVideoDialog} from './NameVideoDialog';

export function VideoMenuButton({video}: {video: VideoEntry}) {
  const {t} = useTranslation();
  const confirmDelete = useConfirmDelete();
  const {mutate: deleteVideo} = useDeleteVideo();
  const [isRenaming, setIsRenaming] = useState(false);

  const requestDeletion = async () => {
    if (await confirmDelete(video.title, t('videos.deleteMessage'))) {
      deleteVideo(video.id);
    }
  };

  return (
    <>
      <MenuButton
        title={video.title}
        actions={[
          {
            icon: faPen,
            label: t('common.rename'),
            onPress: () => setIsRenaming(true),
          },
          {
            icon: faTrash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {isRenaming && (
        <NameVideoDialog
          title={t('videos.rename')}
          video={video}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
