import {Lexend_500Medium} from '@expo-google-fonts/lexend/500Medium';

import {getStarterImage, getStarterImageSource} from '../content/starterImages';
import type {Repositories} from '../database/repositories';
import type {PrintPicture} from '../domain/print/printDocument';
import {isOpaqueWebp} from '../domain/print/webp';
import {DiskFullError} from '../services/files/DiskFullError';
import {TEMPORARY_DIRECTORY, type FileStore} from '../services/files/FileStore';
import type {ImageProcessor} from '../services/media/ImageProcessor';
import type {MediaSource} from '../services/media/MediaSource';
import type {Services} from '../services/Services';

const FONT_PATH = `${TEMPORARY_DIRECTORY}/print-font.ttf`;

type PictureDependencies = Pick<Services, 'files' | 'imageProcessor'> &
  Pick<Repositories, 'images'>;

/** Resolves with null for an unreadable asset. Only a full disk is worth failing the export. */
function omitUnreadable<Result>(
  reading: Promise<Result>,
): Promise<Result | null> {
  return reading.catch(error => {
    if (error instanceof DiskFullError) {
      throw error;
    }
    return null;
  });
}

async function findPictureSource(
  {files, images}: PictureDependencies,
  imageId: string,
): Promise<{source: MediaSource; attribution: string | null} | null> {
  const starterSource = getStarterImageSource(imageId);
  if (starterSource !== undefined) {
    return {
      source: starterSource,
      attribution: getStarterImage(imageId)?.attribution ?? null,
    };
  }
  const asset = await images.get(imageId);
  return (
    asset && {source: files.getUri(asset.path), attribution: asset.attribution}
  );
}

/**
 * A PDF embeds JPEG as it is and stores any other format losslessly, which is
 * too large to email. Only a picture with transparency therefore stays WebP.
 */
async function encodeForPrint(
  imageProcessor: ImageProcessor,
  source: MediaSource,
  maxEdge: number,
): Promise<string> {
  const dataUri = await imageProcessor.createDataUri(source, maxEdge);
  return isOpaqueWebp(dataUri)
    ? imageProcessor.createDataUri(source, maxEdge, 'jpeg')
    : dataUri;
}

/** Resolves with null when the picture was deleted, or its file is missing or damaged. */
export async function loadPrintPicture(
  dependencies: PictureDependencies,
  imageId: string,
  maxEdge: number,
): Promise<PrintPicture | null> {
  const picture = await findPictureSource(dependencies, imageId);
  if (!picture) {
    return null;
  }
  const dataUri = await omitUnreadable(
    encodeForPrint(dependencies.imageProcessor, picture.source, maxEdge),
  );
  return dataUri === null ? null : {dataUri, attribution: picture.attribution};
}

async function readFontDataUri(files: FileStore): Promise<string> {
  await files.importFile(
    await files.resolveAssetUri(Lexend_500Medium),
    FONT_PATH,
  );
  return `data:font/ttf;base64,${await files.readBase64(FONT_PATH)}`;
}

/** The print engine cannot see the app's fonts, so the page embeds its own copy. */
export function loadPrintFont(files: FileStore): Promise<string | null> {
  return omitUnreadable(readFontDataUri(files));
}
