import {CreditsScreen} from '../screens/Credits/CreditsScreen';
import {ImageDetailScreen} from '../screens/Library/ImageDetailScreen';
import {LibraryScreen} from '../screens/Library/LibraryScreen';
import {TagsScreen} from '../screens/Library/TagsScreen';
import {VideoPlayerScreen} from '../screens/Videos/VideoPlayerScreen';
import {VideosScreen} from '../screens/Videos/VideosScreen';

export const libraryScreens = {
  Library: LibraryScreen,
  ImageDetail: ImageDetailScreen,
  Tags: TagsScreen,
  Videos: VideosScreen,
  VideoPlayer: VideoPlayerScreen,
  Credits: CreditsScreen,
};
