import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDialogs} from '../../context/DialogContext';
import type {ImageEntry} from '../../domain/images';
import {Button} from '../Button';
import {Overlay} from '../Overlay';
import {ImageBrowser} from './ImageBrowser';

interface ImagePickerProps {
  title?: string;
  /** With 1, a tap picks at once; with more, pictures are selected in order and then added. */
  maxCount: number;
  /** The caller closes the picker. */
  onPick: (images: ImageEntry[]) => void;
  onClose: () => void;
}

export function ImagePicker(props: ImagePickerProps) {
  return (
    <Overlay onClose={props.onClose}>
      {props.maxCount === 1 ? (
        <SinglePicker {...props} />
      ) : (
        <MultiplePicker {...props} />
      )}
    </Overlay>
  );
}

function SinglePicker({title, onPick, onClose}: ImagePickerProps) {
  const {t} = useTranslation();

  return (
    <ImageBrowser
      title={title ?? t('library.picker.titleSingle')}
      leading="close"
      onLeadingPress={onClose}
      addIcon={faCamera}
      maxImportCount={1}
      onPressImage={image => onPick([image])}
      onAdded={onPick}
    />
  );
}

function MultiplePicker({title, maxCount, onPick, onClose}: ImagePickerProps) {
  const {t} = useTranslation();
  const {showMessage} = useDialogs();
  const [selectedImages, setSelectedImages] = useState<ImageEntry[]>([]);
  const selectedIds = selectedImages.map(image => image.id);
  const count = selectedImages.length;

  const selectImages = (images: ImageEntry[]) => {
    setSelectedImages([...selectedImages, ...images].slice(0, maxCount));
    if (count + images.length > maxCount) {
      showMessage({
        title: t('library.picker.limitTitle'),
        message: t('library.picker.limitMessage', {limit: maxCount}),
      });
    }
  };

  const toggleImage = (image: ImageEntry) => {
    if (selectedIds.includes(image.id)) {
      setSelectedImages(selectedImages.filter(({id}) => id !== image.id));
    } else {
      selectImages([image]);
    }
  };

  return (
    <ImageBrowser
      title={title ?? t('library.picker.titleMultiple')}
      leading="close"
      onLeadingPress={onClose}
      addIcon={faCamera}
      selectedIds={selectedIds}
      maxImportCount={maxCount}
      onPressImage={toggleImage}
      onAdded={selectImages}
      footer={
        <Button
          label={
            count === 0
              ? t('library.picker.prompt')
              : t('library.picker.confirm', {count})
          }
          disabled={count === 0}
          onPress={() => onPick(selectedImages)}
        />
      }
    />
  );
}
