import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type Animated from 'react-native-reanimated';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {useServices} from '../../context/ServicesContext';
import type {Entry, ItemKind} from '../../domain/records';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {ImagePicker} from '../library/ImagePicker';
import {RecorderDialog} from '../recorder/RecorderDialog';
import {Row} from '../Row';
import {EntryDialog} from './EntryDialog';
import {EntryRow, type EntryDialogType} from './EntryRow';
import {LinkDialog} from './LinkDialog';

interface EntryListProps {
  kind: ItemKind;
  entries: Entry[];
  onChange: (entries: Entry[]) => void;
  /** The enclosing scroll view, which scrolls while a row is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function EntryList({
  kind,
  entries,
  onChange,
  scrollRef,
}: EntryListProps) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const [dialog, setDialog] = useState<{
    type: EntryDialogType;
    index: number;
  } | null>(null);

  const moveEntry = (fromIndex: number, toIndex: number) => {
    const reordered = [...entries];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    onChange(reordered);
  };

  const renderDialog = (type: EntryDialogType, index: number) => {
    const entry = entries[index];
    const onClose = () => setDialog(null);
    const updateEntry = (changes: Partial<Entry>) => {
      onChange(
        entries.map(other =>
          other === entry ? {...entry, ...changes} : other,
        ),
      );
      onClose();
    };

    switch (type) {
      case 'text':
        return (
          <EntryDialog
            kind={kind}
            entries={entries}
            index={index}
            onSave={updateEntry}
            onClose={onClose}
          />
        );
      case 'picture':
        return (
          <ImagePicker
            maxCount={1}
            onPick={([image]) => updateEntry({imageId: image.id})}
            onClose={onClose}
          />
        );
      case 'recording':
        return (
          <RecorderDialog
            entry={entry}
            onSave={audioId => updateEntry({audioId})}
            onClose={onClose}
          />
        );
      case 'link':
        return (
          <LinkDialog
            link={entry.link}
            onSave={link => updateEntry({link})}
            onClose={onClose}
          />
        );
    }
  };

  return (
    <>
      <Row style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          weight="semibold"
          color="secondaryText">
          {t(`items.${kind}.entries`)}
        </AppText>
        {entries.length > 1 && (
          <AppText
            variant="label"
            color="secondaryText"
            align="right"
            style={styles.hint}>
            {t('editor.reorderHint')}
          </AppText>
        )}
      </Row>
      <Sortable.Grid
        data={entries}
        columns={1}
        rowGap={spacing.sm}
        overDrag="vertical"
        activeItemScale={1.03}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragStart={() => haptics.playTap()}
        onDragEnd={({fromIndex, toIndex}) => moveEntry(fromIndex, toIndex)}
        renderItem={({item: entry, index}) => (
          <EntryRow
            kind={kind}
            entry={entry}
            index={index}
            isLast={index === entries.length - 1}
            onOpenDialog={type => setDialog({type, index})}
            onMove={offset => moveEntry(index, index + offset)}
            onRemove={() =>
              onChange(entries.filter(other => other.id !== entry.id))
            }
          />
        )}
      />
      {dialog && renderDialog(dialog.type, dialog.index)}
    </>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: -spacing.xs},
  hint: {flex: 1},
});
