import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImageAsset} from '../../domain/records';
import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {
  useDeleteImage,
  useRenameImages,
  useRotateImage,
} from '../../hooks/useImageMutations';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {NameDialog} from '../NameDialog';

export function EditImageButtons({asset}: {asset: ImageAsset}) {
  const {t} = useTranslation();
  const {mutate: renameImages} = useRenameImages();
  const {mutate: rotateImage, isPending: isRotating} = useRotateImage();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = () => setIsRenaming(false);

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon={faPen}
          label={t('common.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <Button
          variant="outline"
          icon={faRotateRight}
          label={t('library.detail.rotate')}
          isBusy={isRotating}
          onPress={() => rotateImage(asset)}
        />
      </ButtonRow>
      {isRenaming && (
        <NameDialog
          title={t('library.detail.rename')}
          label={t('library.naming.name')}
          initialName={asset.name}
          onSave={name =>
            renameImages([{id: asset.id, name}], {onSuccess: closeDialog})
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}

interface DeleteImageButtonProps {
  asset: ImageAsset;
  usageCount: number;
}

export function DeleteImageButton({asset, usageCount}: DeleteImageButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const {mutate: deleteImage, isPending} = useDeleteImage();

  const requestDeletion = async () => {
    const message =
      usageCount > 0
        ? t('library.detail.deleteInUse', {count: usageCount})
        : undefined;
    if (await confirmDelete(asset.name, message)) {
      deleteImage(asset.id, {onSuccess: () => navigation.goBack()});
    }
  };

  return (
    <Button
      variant="dangerOutline"
      icon={faTrash}
      label={t('library.detail.delete')}
      isBusy={isPending}
      onPress={requestDeletion}
    />
  );
}
