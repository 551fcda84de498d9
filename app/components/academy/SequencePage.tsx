import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {ProgressBar} from '../ProgressBar';
import {Row} from '../Row';
import {columnStyles} from '../Screen';

interface SequencePageProps {
  positionLabel: string;
  /** From 0 to 1. */
  ratio: number;
  /** A content offset to scroll into view, if it is below the visible area. */
  visibleOffset?: number;
  children: ReactNode;
}

/** One lesson or question of a module. Each position starts scrolled to the top. */
export function SequencePage({
  positionLabel,
  ratio,
  visibleOffset = 0,
  children,
}: SequencePageProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [height, setHeight] = useState(Infinity);
  useAnnouncement(positionLabel);

  useEffect(() => {
    if (visibleOffset > height) {
      scrollView.current?.scrollTo({
        y: visibleOffset - height + spacing.sm,
        animated: false,
      });
    }
  }, [visibleOffset, height]);

  return (
    <ScrollView
      key={positionLabel}
      ref={scrollView}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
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
