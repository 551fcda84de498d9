import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {Image} from 'expo-image';
import {memo, useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {getStarterImageSource} from '../content/starterImages';
import {useServices} from '../context/ServicesContext';
import {useImageAsset} from '../hooks/useImageAsset';
import {radii} from '../styles/metrics';
import {pictureColors} from '../styles/palettes';

const MISSING_IMAGE_ICON_COLOR = '#adb5bd';

interface PictureProps {
  imageId: string | null;
  /** Draws an own picture from its thumbnail file. */
  isThumbnail?: boolean;
  placeholderSize?: number;
  /** Gives the picture its size. The surface behind it must be light. */
  style?: StyleProp<ViewStyle>;
}

/** A starter or own picture, uncropped, or a placeholder if it is missing. */
export const Picture = memo(function Picture({
  imageId,
  isThumbnail = false,
  placeholderSize = 48,
  style,
}: PictureProps) {
  const starterSource =
    imageId === null ? null : getStarterImageSource(imageId);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {imageId !== null && starterSource === undefined ? (
        <OwnImage
          imageId={imageId}
          isThumbnail={isThumbnail}
          placeholderSize={placeholderSize}
        />
      ) : (
        <ImageOrPlaceholder
          source={starterSource ?? null}
          placeholderSize={placeholderSize}
        />
      )}
    </View>
  );
});

interface OwnImageProps {
  imageId: string;
  isThumbnail: boolean;
  placeholderSize: number;
}

function OwnImage({imageId, isThumbnail, placeholderSize}: OwnImageProps) {
  const {files} = useServices();
  const {data: asset, isLoading} = useImageAsset(imageId);

  if (isLoading) {
    return null;
  }
  const uri = asset
    ? files.getUri(isThumbnail ? asset.thumbnailPath : asset.path)
    : null;
  return <ImageOrPlaceholder source={uri} placeholderSize={placeholderSize} />;
}

interface ImageOrPlaceholderProps {
  source: number | string | null;
  placeholderSize: number;
}

/** Draws `source` so that it fills its parent, or a placeholder if it fails to load. */
export function ImageOrPlaceholder({
  source,
  placeholderSize,
}: ImageOrPlaceholderProps) {
  const [failedSource, setFailedSource] = useState<typeof source>(null);

  if (source === null || source === failedSource) {
    return (
      <View testID="picture-placeholder" style={styles.placeholder}>
        <FontAwesomeIcon
          icon={faImage}
          size={placeholderSize}
          color={MISSING_IMAGE_ICON_COLOR}
        />
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={String(source)}
      accessibilityLabel=""
      contentFit="contain"
      onError={() => setFailedSource(source)}
      style={styles.image}
    />
  );
}

interface ThumbnailProps {
  imageId: string | null;
  size?: number;
  isRound?: boolean;
}

/** A small picture on its own light square. */
export function Thumbnail({
  imageId,
  size = 56,
  isRound = false,
}: ThumbnailProps) {
  return (
    <Picture
      imageId={imageId}
      isThumbnail
      placeholderSize={size * 0.4}
      style={[
        styles.thumbnail,
        {width: size, height: size, padding: size * (isRound ? 0.12 : 0.08)},
        isRound && styles.round,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  placeholder: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  image: {flex: 1, alignSelf: 'stretch'},
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: pictureColors.thumbnail,
  },
  round: {borderRadius: radii.round},
});
