import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ImageBrowser} from '../../components/library/ImageBrowser';
import {LibraryOptionsButton} from '../../components/library/LibraryOptionsButton';
import {useToast} from '../../context/ToastContext';

export function LibraryScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  return (
    <ImageBrowser
      title={t('library.title')}
      hasTabBar
      addIcon={faPlus}
      searchAction={<LibraryOptionsButton />}
      onPressImage={({id}) => navigation.navigate('ImageDetail', {imageId: id})}
      onAdded={images =>
        showToast(t('library.add.added', {count: images.length}))
      }
    />
  );
}
