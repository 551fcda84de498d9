import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPaintbrush} from '@fortawesome/free-solid-svg-icons/faPaintbrush';
import {faShapes} from '@fortawesome/free-solid-svg-icons/faShapes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {CreditDialog} from '../../components/library/CreditDialog';
import {ListRow} from '../../components/ListRow';
import {Thumbnail} from '../../components/Picture';
import {Screen} from '../../components/Screen';
import {SectionCard} from '../../components/SectionCard';
import {
  photoCredits,
  sourceCredits,
  type PhotoCredit,
  type SourceCredit,
} from '../../content/credits';

export function CreditsScreen() {
  const {t} = useTranslation();
  const [openCredit, setOpenCredit] = useState<
    SourceCredit | PhotoCredit | null
  >(null);

  const renderRow = (credit: SourceCredit | PhotoCredit) => (
    <ListRow
      key={'imageId' in credit ? credit.imageId : credit.name}
      leading={
        'imageId' in credit && <Thumbnail imageId={credit.imageId} size={48} />
      }
      label={credit.name}
      description={t('credits.authorAndLicense', {
        author: credit.author,
        license: credit.license,
      })}
      onPress={() => setOpenCredit(credit)}
    />
  );

  return (
    <Screen title={t('credits.title')}>
      <SectionCard icon={faPaintbrush} title={t('credits.original')}>
        <AppText variant="label" color="secondaryText">
          {t('credits.originalMessage')}
        </AppText>
      </SectionCard>
      <SectionCard icon={faShapes} title={t('credits.sources')}>
        {sourceCredits.map(renderRow)}
      </SectionCard>
      <SectionCard icon={faCamera} title={t('credits.photos')}>
        <AppText variant="label" color="secondaryText">
          {t('credits.photosMessage')}
        </AppText>
        {photoCredits.map(renderRow)}
      </SectionCard>
      {openCredit && (
        <CreditDialog credit={openCredit} onClose={() => setOpenCredit(null)} />
      )}
    </Screen>
  );
}
