import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {FirstThenSlot} from '../../components/editor/FirstThenSlot';
import {ImagePicker} from '../../components/library/ImagePicker';
import {FirstThenLayout} from '../../components/players/FirstThenView';
import {Screen} from '../../components/Screen';
import {MAX_CAPTION_LENGTH, MAX_TITLE_LENGTH} from '../../constants/limits';
import {useServices} from '../../context/ServicesContext';
import type {ImageEntry} from '../../domain/images';
import {createEntry, createItem} from '../../domain/items';
import {truncateText} from '../../domain/text';
import {useSaveItem} from '../../hooks/useItems';
import {useActiveLearnerId} from '../../hooks/useLearners';
import {useTapGuard} from '../../hooks/useTapGuard';

const SLOTS = ['first', 'then'] as const;

type Slot = (typeof SLOTS)[number];

/** Makes a two-step schedule from two taps in the picker, and plays it. */
export function FirstThenEditorScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {ids} = useServices();
  const learnerId = useActiveLearnerId();
  const {mutate: saveItem, isPending, isSuccess} = useSaveItem();
  const acceptTap = useTapGuard();
  const [images, setImages] = useState<Partial<Record<Slot, ImageEntry>>>({});
  const [pickingSlot, setPickingSlot] = useState<Slot | null>('first');
  const {first, then} = images;

  const pickImage = (slot: Slot, image: ImageEntry) => {
    // The picker reopens at once, so a double tap would fill both slots.
    if (!acceptTap(image.id)) {
      return;
    }
    const nextImages = {...images, [slot]: image};
    setImages(nextImages);
    setPickingSlot(
      SLOTS.find(other => nextImages[other] === undefined) ?? null,
    );
  };

  const startSchedule = (pair: [ImageEntry, ImageEntry]) =>
    saveItem(
      {
        ...createItem('schedule', {
          id: ids.createId(),
          learnerId,
          defaultFormat: 'firstThen',
        }),
        title: truncateText(
          t('firstThen.title', {first: pair[0].name, then: pair[1].name}),
          MAX_TITLE_LENGTH,
        ),
        entries: pair.map(({id, name}) =>
          createEntry(ids.createId(), {
            imageId: id,
            text: truncateText(name, MAX_CAPTION_LENGTH),
          }),
        ),
      },
      {
        onSuccess: ({id}) =>
          navigation.dispatch(
            StackActions.replace('SchedulePlayer', {itemId: id}),
          ),
      },
    );

  return (
    <Screen title={t('firstThen.name')} leading="close" layout="fill">
      <FirstThenLayout
        cards={SLOTS.map(slot => (
          <FirstThenSlot
            key={slot}
            heading={t(`firstThen.${slot}`)}
            image={images[slot]}
            onPress={() => setPickingSlot(slot)}
          />
        ))}
      />
      <Button
        isLarge
        icon={faPlay}
        label={t('firstThen.start')}
        disabled={!first || !then}
        isBusy={isPending || isSuccess}
        onPress={() => first && then && startSchedule([first, then])}
      />
      {pickingSlot && (
        <ImagePicker
          key={pickingSlot}
          title={t(`firstThen.prompts.${pickingSlot}`)}
          maxCount={1}
          onPick={([image]) => pickImage(pickingSlot, image)}
          onClose={() => setPickingSlot(null)}
        />
      )}
    </Screen>
  );
}
