import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {itemKinds} from '../../constants/itemKinds';
import {MAX_TITLE_LENGTH} from '../../constants/limits';
import type {Entry, Item} from '../../domain/records';
import {useItemForm} from '../../hooks/useItemForm';
import {EmptyState} from '../EmptyState';
import {FormTextField} from '../FormTextField';
import {HeaderButton} from '../Header';
import {columnStyles, Screen} from '../Screen';
import {StoryHints} from '../storyCoach/StoryHints';
import {AddEntryButtons} from './AddEntryButtons';
import {EntryList} from './EntryList';
import {FormatField, ItemOptions} from './ItemOptions';

interface ItemEditorProps {
  /** The initial values; later changes of this prop are ignored. */
  item: Item;
  isNew: boolean;
}

export function ItemEditor({item, isNew}: ItemEditorProps) {
  const {t} = useTranslation();
  const {kind} = item;
  const {control, isSaving, submitForm} = useItemForm(item, isNew);
  const {value: entries, onChange: setEntries} = useController({
    control,
    name: 'entries',
  }).field;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const addEntries = (newEntries: Entry[]) =>
    setEntries([...entries, ...newEntries]);

  return (
    <Screen
      title={t(isNew ? `items.${kind}.new` : `items.${kind}.edit`)}
      leading="close"
      layout="bare"
      trailing={
        <HeaderButton
          label={t('common.save')}
          disabled={isSaving}
          onPress={() => submitForm(() => scrollRef.current?.scrollTo({y: 0}))}
        />
      }
      footer={
        <AddEntryButtons kind={kind} entries={entries} onAdd={addEntries} />
      }>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={columnStyles.scrollContent}>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={t(`items.${kind}.titleExample`)}
          characterLimit={MAX_TITLE_LENGTH}
          returnKeyType="done"
        />
        {kind === 'schedule' && <FormatField control={control} />}
        {entries.length === 0 ? (
          <EmptyState
            imageIds={[itemKinds[kind].symbolImageId]}
            title={t(`items.${kind}.noEntriesTitle`)}
            message={t(`items.${kind}.noEntriesMessage`)}
          />
        ) : (
          <EntryList
            kind={kind}
            entries={entries}
            onChange={setEntries}
            scrollRef={scrollRef}
          />
        )}
        {kind === 'story' && (
          <StoryHints pageTexts={entries.map(entry => entry.text)} />
        )}
        <ItemOptions kind={kind} control={control} />
      </Animated.ScrollView>
    </Screen>
  );
}
