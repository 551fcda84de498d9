import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from './Button';
import {ImagePicker} from './library/ImagePicker';
import {Thumbnail} from './Picture';
import {Row} from './Row';

interface PictureFieldProps {
  imageId: string | null;
  onChange: (imageId: string | null) => void;
}

/** An optional picture, with buttons to choose and to remove it. */
export function PictureField({imageId, onChange}: PictureFieldProps) {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Row>
      <Thumbnail imageId={imageId} size={88} />
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t(
            imageId === null ? 'editor.choosePicture' : 'editor.changePicture',
          )}
          onPress={() => setIsPicking(true)}
        />
        {imageId !== null && (
          <Button
            variant="text"
            label={t('editor.removePicture')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPicking && (
        <ImagePicker
          maxCount={1}
          onPick={([image]) => {
            onChange(image.id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({buttons: {flex: 1}});
