import {useTranslation} from 'react-i18next';

import type {VideoEntry} from '../../domain/videos';
import {useRenameVideo} from '../../hooks/useVideos';
import {NameDialog} from '../NameDialog';

interface NameVideoDialogProps {
  video: Pick<VideoEntry, 'id' | 'title'>;
  onClose: () => void;
}

/** Offers to name a clip that is already stored. */
export function NameVideoDialog({video, onClose}: NameVideoDialogProps) {
  const {t} = useTranslation();
  const {mutate: renameVideo} = useRenameVideo();

  return (
    <NameDialog
      title={t('videos.add.name')}
      label={t('library.naming.name')}
      initialName={video.title}
      onSave={name =>
        renameVideo({id: video.id, title: name}, {onSuccess: onClose})
      }
      onClose={onClose}
    />
  );
}
