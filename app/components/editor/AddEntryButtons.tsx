import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faKeyboard} from '@fortawesome/free-solid-svg-icons/faKeyboard';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {itemKinds} from '../../constants/itemKinds';
import {useDialogs} from '../../context/DialogContext';
import {useServices} from '../../context/ServicesContext';
import {createEntry} from '../../domain/items';
import type {Entry, ItemKind} from '../../domain/records';
import {truncateText} from '../../domain/text';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {ImagePicker} from '../library/ImagePicker';
import {EntryDialog} from './EntryDialog';
import {StepListDialog} from './StepListDialog';

interface AddEntryButtonsProps {
  kind: ItemKind;
  entries: Entry[];
  onAdd: (entries: Entry[]) => void;
}

export function AddEntryButtons({kind, entries, onAdd}: AddEntryButtonsProps) {
  const {t} = useTranslation();
  const {ids} = useServices();
  const {showMessage} = useDialogs();
  const [source, setSource] = useState<'pictures' | 'text' | null>(null);
  const {maxEntryCount, maxTextLength} = itemKinds[kind];
  const remainingCount = maxEntryCount - entries.length;
  const closeSource = () => setSource(null);

  const openSource = (nextSource: typeof source) => {
    if (remainingCount > 0) {
      setSource(nextSource);
    } else {
      showMessage({
        title: t(`items.${kind}.fullTitle`),
        message: t(`items.${kind}.fullMessage`, {limit: maxEntryCount}),
      });
    }
  };

  const addEntries = (newEntries: Pick<Entry, 'text' | 'imageId'>[]) => {
    onAdd(newEntries.map(fields => createEntry(ids.createId(), fields)));
    closeSource();
  };

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon={faImages}
          label={t('editor.addPictures')}
          onPress={() => openSource('pictures')}
        />
        <Button
          variant="outline"
          icon={faKeyboard}
          label={t(kind === 'story' ? 'editor.addPage' : 'editor.typeList')}
          onPress={() => openSource('text')}
        />
      </ButtonRow>
      {source === 'pictures' && (
        <ImagePicker
          maxCount={remainingCount}
          onPick={images =>
            addEntries(
              images.map(({id, name}) => ({
                imageId: id,
                // A picture's name is a caption, but not a story's sentence.
                text: kind === 'story' ? '' : truncateText(name, maxTextLength),
              })),
            )
          }
          onClose={closeSource}
        />
      )}
      {source === 'text' &&
        (kind === 'story' ? (
          <EntryDialog
            kind={kind}
            entries={entries}
            index={entries.length}
            onSave={fields => addEntries([fields])}
            onClose={closeSource}
          />
        ) : (
          <StepListDialog
            kind={kind}
            maxCount={remainingCount}
            onAdd={addEntries}
            onClose={closeSource}
          />
        ))}
    </>
  );
}
