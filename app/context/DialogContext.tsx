import {useMemo, useState, type ReactNode} from 'react';

import {
  MessageDialog,
  type Confirmation,
  type Message,
} from '../components/MessageDialog';
import {createRequiredContext} from './createRequiredContext';

interface Dialogs {
  /** Resolves with true only if the caregiver chooses the confirming button. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (message: Message) => Promise<void>;
}

interface DialogRequest {
  content: Message | Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const [DialogContext, useDialogs] =
  createRequiredContext<Dialogs>('DialogProvider');

export {useDialogs};

export function DialogProvider({children}: {children: ReactNode}) {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const currentRequest = requests.at(0);

  const dialogs = useMemo<Dialogs>(() => {
    const enqueueRequest = (content: Message | Confirmation) =>
      new Promise<boolean>(resolve =>
        setRequests(pending => {
          // A double tap asks twice; the repeated request resolves as declined.
          if (
            pending.some(request => request.content.title === content.title)
          ) {
            resolve(false);
            return pending;
          }
          return [...pending, {content, resolve}];
        }),
      );

    return {
      confirm: enqueueRequest,
      showMessage: async message => {
        await enqueueRequest(message);
      },
    };
  }, []);

  const answerRequest = (request: DialogRequest, isConfirmed: boolean) => {
    setRequests(pending => pending.filter(other => other !== request));
    request.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialogs}>
      {children}
      {currentRequest && (
        <MessageDialog
          content={currentRequest.content}
          onAnswer={isConfirmed => answerRequest(currentRequest, isConfirmed)}
        />
      )}
    </DialogContext>
  );
}
