import {useTranslation} from 'react-i18next';

import {useLearners} from '../../hooks/useLearners';
import {MenuDialog} from '../MenuDialog';
import {LearnerAvatar} from './LearnerAvatar';

interface CopyToDialogProps {
  /** Receives the learner's id, or null for everyone, and the name to confirm with. */
  onSelect: (learnerId: string | null, name: string) => void;
  onClose: () => void;
}

export function CopyToDialog({onSelect, onClose}: CopyToDialogProps) {
  const {t} = useTranslation();
  const {data: learners = []} = useLearners();

  return (
    <MenuDialog
      title={t('learners.copyTo')}
      onClose={onClose}
      actions={[...learners, null].map(learner => {
        const name = learner?.name ?? t('learners.everyone');
        return {
          label: name,
          leading: <LearnerAvatar learner={learner} />,
          onPress: () => onSelect(learner?.id ?? null, name),
        };
      })}
    />
  );
}
