import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faCopyright} from '@fortawesome/free-solid-svg-icons/faCopyright';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faListCheck} from '@fortawesome/free-solid-svg-icons/faListCheck';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {ImageAsset} from '../../domain/records';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {AppText} from '../AppText';
import {Icon, type IconDefinition} from '../Icon';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';

const sourceIcons = {camera: faCamera, gallery: faImages, web: faGlobe};

interface ImageFactsCardProps {
  /** Null for a starter image. */
  asset: ImageAsset | null;
  attribution: string | null;
  usageCount: number;
}

export function ImageFactsCard({
  asset,
  attribution,
  usageCount,
}: ImageFactsCardProps) {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();

  return (
    <SectionCard icon={faCircleInfo} title={t('library.detail.about')}>
      <Fact
        icon={faListCheck}
        text={t('library.detail.usage', {count: usageCount})}
      />
      {asset ? (
        <Fact
          icon={sourceIcons[asset.source]}
          text={t(`library.detail.origins.${asset.source}`, {
            date: formatDate(asset.createdAt),
          })}
        />
      ) : (
        <Fact icon={faLock} text={t('library.detail.starter')} />
      )}
      {attribution !== null && <Fact icon={faCopyright} text={attribution} />}
    </SectionCard>
  );
}

function Fact({icon, text}: {icon: IconDefinition; text: string}) {
  return (
    <Row>
      <Icon icon={icon} size={17} color="secondaryText" />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
