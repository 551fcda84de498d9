import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';
import {ProgressBar} from '../ProgressBar';
import {Row} from '../Row';
import {columnStyles} from '../Screen';

interface SequencePageProps {
  positionLabel: string;
  /** From 0 to 1. */
  ratio: number;
  children: ReactNode;
}

/** One lesson or question of a module. Each position starts scrolled to the top. */
export function SequencePage({
  positionLabel,
  ratio,
  children,
}: SequencePageProps) {
  useAnnouncement(positionLabel);

  return (
    <ScrollView
      key={positionLabel}
      tabIndex={0}
      contentContainerStyle={columnStyles.scrollContent}>
      <Row>
        <ProgressBar
          ratio={ratio}
          label={positionLabel}
          color="accent"
          style={styles.bar}
        />
        <AppText variant="label" weight="medium" color="secondaryText">
          {positionLabel}
        </AppText>
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1},
});
