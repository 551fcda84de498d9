import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Card} from '../Card';
import {Thumbnail} from '../Picture';
import {Row} from '../Row';

/** The empty state of the caregiver's own videos, above the bundled ones. */
export function FirstVideoCard({onAdd}: {onAdd: () => void}) {
  const {t} = useTranslation();

  return (
    <Card style={[styles.card, styles.wrappingCard]}>
      <Row style={styles.invitation}>
        <Thumbnail imageId="clapperboard" size={64} />
        <View style={styles.text}>
          <AppText weight="semibold">{t('videos.emptyTitle')}</AppText>
          <AppText variant="label" color="secondaryText">
            {t('videos.emptyMessage')}
          </AppText>
        </View>
      </Row>
      <Button
        variant="outline"
        icon={faPlus}
        label={t('videos.emptyAction')}
        onPress={onAdd}
        style={styles.button}
      />
    </Card>
  );
}

export function SavingVideoCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  useAnnouncement(t('videos.add.saving'));

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText weight="medium" style={styles.text}>
        {t('videos.add.saving')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', marginTop: spacing.lg},
  wrappingCard: {flexWrap: 'wrap'},
  // The button stays beside the text until the card is too narrow for both.
  invitation: {flexGrow: 100, flexShrink: 1, flexBasis: 320},
  button: {flexGrow: 1},
  text: {flex: 1},
});
