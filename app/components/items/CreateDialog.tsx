import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {itemKinds} from '../../constants/itemKinds';
import {MenuDialog} from '../MenuDialog';
import {Thumbnail} from '../Picture';

export function CreateDialog({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  const itemActions = (['schedule', 'board', 'story'] as const).map(kind => ({
    label: t(`items.${kind}.name`),
    description: t(`items.${kind}.purpose`),
    leading: <Thumbnail imageId={itemKinds[kind].symbolImageId} />,
    onPress: () => navigation.navigate('ItemEditor', {kind}),
  }));

  return (
    <MenuDialog
      title={t('tabs.Create')}
      onClose={onClose}
      actions={[
        ...itemActions,
        {
          label: t('firstThen.name'),
          description: t('firstThen.purpose'),
          leading: <Thumbnail imageId="right" />,
          onPress: () => navigation.navigate('FirstThenEditor'),
        },
        {
          label: t('tabs.Timer'),
          description: t('home.timerPurpose'),
          leading: <Thumbnail imageId="hourglass" />,
          onPress: () => navigation.navigate('Timer'),
        },
      ]}
    />
  );
}
