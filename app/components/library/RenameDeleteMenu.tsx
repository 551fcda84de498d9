import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmDelete} from '../../hooks/useConfirmDelete';
import {MenuButton} from '../MenuButton';
import {NameDialog} from '../NameDialog';

interface RenameDeleteMenuProps {
  name: string;
  renameTitle: string;
  deleteMessage: string;
  /** Calls `onSuccess` once `name` is stored, which closes the dialog. */
  onRename: (name: string, onSuccess: () => void) => void;
  /** Called after the caregiver has confirmed. */
  onDelete: () => void;
}

export function RenameDeleteMenu({
  name,
  renameTitle,
  deleteMessage,
  onRename,
  onDelete,
}: RenameDeleteMenuProps) {
  const {t} = useTranslation();
  const confirmDelete = useConfirmDelete();
  const [isRenaming, setIsRenaming] = useState(false);
  const closeDialog = () => setIsRenaming(false);

  const requestDeletion = async () => {
    if (await confirmDelete(name, deleteMessage)) {
      onDelete();
    }
  };

  return (
    <>
      <MenuButton
        title={name}
        actions={[
          {
            icon: faPen,
            label: t('common.rename'),
            onPress: () => setIsRenaming(true),
          },
          {
            icon: faTrash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {isRenaming && (
        <NameDialog
          title={renameTitle}
          label={t('library.naming.name')}
          initialName={name}
          onSave={newName => onRename(newName, closeDialog)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
