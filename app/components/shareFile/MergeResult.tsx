import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {useTranslation} from 'react-i18next';

import type {MergeSummary} from '../../domain/merge/mergeSnapshots';
import {OutcomeMessage} from './OutcomeMessage';
import {RecordCountList} from './RecordCountList';

export function MergeResult({summary}: {summary: MergeSummary}) {
  const {t} = useTranslation();
  const {addedCount, updatedCount, copyCount, added} = summary;
  const hasAdditions = addedCount + added.learners > 0;
  const sentences = [
    updatedCount > 0 && t('mergeResult.updated', {count: updatedCount}),
    copyCount > 0 && t('mergeResult.copies', {count: copyCount}),
    !hasAdditions && updatedCount === 0 && t('mergeResult.nothingNew'),
  ];

  return (
    <>
      <OutcomeMessage
        icon={faCircleCheck}
        color="success"
        title={t(hasAdditions ? 'mergeResult.added' : 'mergeResult.upToDate')}
        message={sentences.filter(Boolean).join(' ')}
      />
      <RecordCountList counts={added} />
    </>
  );
}
