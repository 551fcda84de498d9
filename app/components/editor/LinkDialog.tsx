import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

import {linkIcons} from '../../constants/linkIcons';
import {listBundledItems} from '../../content/bundledItems';
import {isPlayable, summarizeItem} from '../../domain/items';
import type {StepLink} from '../../domain/records';
import {createDurationSchema} from '../../hooks/createDurationSchema';
import {useItemSummaries} from '../../hooks/useItems';
import {useVideos} from '../../hooks/useVideos';
import {Button} from '../Button';
import {Dialog} from '../Dialog';
import {DurationField} from '../DurationField';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {Thumbnail} from '../Picture';
import {QueryContent} from '../QueryContent';

const LINK_TYPES = ['timer', 'board', 'story', 'clip'] as const;
const DEFAULT_DURATION_SEC = 120;

type SaveLink = (link: StepLink | null) => void;

interface LinkDialogProps {
  link: StepLink | null;
  onSave: SaveLink;
  onClose: () => void;
}

/** Asks for the type of activity that a step opens, and then for the activity. */
export function LinkDialog({link, onSave, onClose}: LinkDialogProps) {
  const {t} = useTranslation();
  const [type, setType] = useState<StepLink['type'] | null>(null);

  if (type !== null) {
    return (
      <Dialog title={t(`editor.link.types.${type}`)} onClose={onClose}>
        {type === 'timer' && (
          <TimerLinkForm
            initialDurationSec={
              link?.type === 'timer' ? link.durationSec : DEFAULT_DURATION_SEC
            }
            onSave={onSave}
          />
        )}
        {(type === 'board' || type === 'story') && (
          <ItemTargets kind={type} onSave={onSave} />
        )}
        {type === 'clip' && <ClipTargets onSave={onSave} />}
      </Dialog>
    );
  }
  return (
    <Dialog title={t('editor.link.add')} onClose={onClose}>
      {LINK_TYPES.map(linkType => (
        <ListRow
          key={linkType}
          leading={<Icon icon={linkIcons[linkType]} size={20} />}
          label={t(`editor.link.types.${linkType}`)}
          onPress={() => setType(linkType)}
        />
      ))}
      {link && (
        <Button
          variant="dangerOutline"
          icon={faLinkSlash}
          label={t('editor.link.remove')}
          onPress={() => onSave(null)}
        />
      )}
    </Dialog>
  );
}

function TimerLinkForm({
  initialDurationSec,
  onSave,
}: {
  initialDurationSec: number;
  onSave: SaveLink;
}) {
  const {t} = useTranslation();
  const {control, handleSubmit} = useForm({
    defaultValues: {durationSec: initialDurationSec},
    resolver: yupResolver(object({durationSec: createDurationSchema(t)})),
  });
  const {field, fieldState} = useController({control, name: 'durationSec'});

  return (
    <>
      <DurationField
        valueSec={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button
        label={t('common.done')}
        onPress={handleSubmit(({durationSec}) =>
          onSave({type: 'timer', durationSec}),
        )}
      />
    </>
  );
}

function ItemTargets({
  kind,
  onSave,
}: {
  kind: 'board' | 'story';
  onSave: SaveLink;
}) {
  return (
    <QueryContent query={useItemSummaries(kind)}>
      {ownItems =>
        [...ownItems, ...listBundledItems(kind).map(summarizeItem)]
          .filter(item => isPlayable(kind, item.entryCount))
          .map(item => (
            <ListRow
              key={item.id}
              leading={
                <Thumbnail imageId={item.previewImageIds[0]} size={48} />
              }
              label={item.title}
              trailing={null}
              onPress={() => onSave({type: kind, targetId: item.id})}
            />
          ))
      }
    </QueryContent>
  );
}

function ClipTargets({onSave}: {onSave: SaveLink}) {
  return (
    <QueryContent query={useVideos()}>
      {videos =>
        videos.map(video => (
          <ListRow
            key={video.id}
            leading={<Icon icon={linkIcons.clip} size={20} />}
            label={video.title}
            trailing={null}
            onPress={() => onSave({type: 'clip', targetId: video.id})}
          />
        ))
      }
    </QueryContent>
  );
}
