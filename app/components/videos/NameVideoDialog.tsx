import {useTranslation} from 'react-i18next';

import type {VideoEntry} from '../../domain/videos';
import {useRenameVideo} from '../../hooks/useVideos';
import {NameDialog} from '../NameDialog';

interface NameVideoDialogProps {
  title: string;
  video: Pick<VideoEntry, 'id' | 'title'>;
  onClose: () => void;
}

export function NameVideoDialog({title, video, onClose}: NameVideoDialogProps) {
  const {t} = useTranslation();
  const {mutate: renameVideo} = useRenameVideo();

  return (
    <NameDialog
      title={title}
      label={t('library.naming.name')}
      initialName={video.title}
      onSave={name =>
        renameVideo({id: video.id, title: name}, {onSuccess: onClose})
      }
      onClose={onClose}
    />
  );
}
