import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {LearnerAvatar} from '../../components/learners/LearnerAvatar';
import {LearnerDialog} from '../../components/learners/LearnerDialog';
import {ListRow} from '../../components/ListRow';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import type {Learner} from '../../domain/records';
import {useLearners} from '../../hooks/useLearners';

export function LearnersScreen() {
  const {t} = useTranslation();
  const learnersQuery = useLearners();
  const [dialog, setDialog] = useState<{learner: Learner | null} | null>(null);
  const addButton = (
    <Button
      icon={faPlus}
      label={t('learners.add')}
      onPress={() => setDialog({learner: null})}
    />
  );

  return (
    <Screen title={t('learners.title')} hasTabBar>
      <QueryContent query={learnersQuery}>
        {learners =>
          learners.length === 0 ? (
            <EmptyState
              imageIds={['fox', 'panda', 'penguin']}
              title={t('learners.emptyTitle')}
              message={t('learners.emptyMessage')}>
              {addButton}
            </EmptyState>
          ) : (
            <>
              <AppText variant="label" color="secondaryText">
                {t('learners.hint')}
              </AppText>
              <Card>
                {learners.map(learner => (
                  <ListRow
                    key={learner.id}
                    leading={<LearnerAvatar learner={learner} size={56} />}
                    label={learner.name}
                    onPress={() => setDialog({learner})}
                  />
                ))}
              </Card>
              {addButton}
            </>
          )
        }
      </QueryContent>
      {dialog && (
        <LearnerDialog
          learner={dialog.learner}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
