import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {AddVideoDialogs} from '../../components/videos/AddVideoDialogs';
import {VideoList} from '../../components/videos/VideoList';
import {
  FirstVideoCard,
  SavingVideoCard,
} from '../../components/videos/VideoNotices';
import type {VideoEntry} from '../../domain/videos';
import {useAddVideo} from '../../hooks/useAddVideo';
import {useVideos} from '../../hooks/useVideos';

export function VideosScreen() {
  const {t} = useTranslation();
  const videosQuery = useVideos();
  const addition = useAddVideo();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  const renderNotice = (videos: VideoEntry[]) => {
    if (addition.isPending) {
      return <SavingVideoCard />;
    }
    return videos.every(video => video.isBundled) ? (
      <FirstVideoCard onAdd={openMenu} />
    ) : null;
  };

  return (
    <Screen
      title={t('videos.title')}
      layout="bare"
      hasTabBar
      trailing={
        <IconButton
          variant="header"
          icon={faPlus}
          label={t('videos.add.title')}
          disabled={addition.isPending}
          onPress={openMenu}
        />
      }>
      <QueryContent query={videosQuery}>
        {videos => <VideoList videos={videos} header={renderNotice(videos)} />}
      </QueryContent>
      <AddVideoDialogs
        addition={addition}
        isMenuOpen={isMenuOpen}
        onCloseMenu={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
