import type {DocumentPicker} from '../../app/services/documents/Documents';
import type {
  MediaPicker,
  PickedFile,
} from '../../app/services/media/MediaPicker';
import {loadVideoElement} from './loadVideoElement';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.multiple = maxCount > 1;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
    };
    document.body.append(input);
    input.click();
  });
}

function convertFile(file: File): PickedFile {
  return {uri: URL.createObjectURL(file), fileName: file.name};
}

/** The camera and the gallery are both the file chooser. */
export const browserMediaPicker: MediaPicker = {
  async pickPhotos(source, maxCount) {
    const files = await chooseFiles(
      'image/*',
      source === 'camera' ? 1 : maxCount,
    );
    return files.map(convertFile);
  },

  async pickVideo() {
    const [file] = await chooseFiles('video/*', 1);
    if (!file) {
      return null;
    }
    const pickedFile = convertFile(file);
    const video = await loadVideoElement(pickedFile.uri);
    return {...pickedFile, durationSec: video.duration};
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles('', 1);
    return file ? {...convertFile(file), byteCount: file.size} : null;
  },
};
