import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useTranslation} from 'react-i18next';

import type {Pager} from '../../hooks/usePager';
import {touchSizes} from '../../styles/metrics';
import {IconButton} from '../IconButton';

interface PageArrowProps {
  pager: Pager;
  offset: -1 | 1;
  size?: number;
}

export function PageArrow({
  pager,
  offset,
  size = touchSizes.learner,
}: PageArrowProps) {
  const {t} = useTranslation();
  const isNext = offset === 1;

  return (
    <IconButton
      variant="tinted"
      size={size}
      icon={isNext ? faChevronRight : faChevronLeft}
      label={t(isNext ? 'common.next' : 'players.previous')}
      disabled={isNext ? !pager.hasNext : !pager.hasPrevious}
      onPress={() => pager.turnPage(offset)}
    />
  );
}
