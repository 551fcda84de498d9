import {faEllipsisVertical} from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';
import {MenuDialog, type MenuActions} from './MenuDialog';

interface MenuButtonProps {
  /** The name of what the actions apply to. */
  title: string;
  actions: MenuActions;
  variant?: 'plain' | 'header';
}

export function MenuButton({title, actions, variant}: MenuButtonProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={faEllipsisVertical}
        label={t('common.moreOptions', {name: title})}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuDialog
          title={title}
          actions={actions}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
