import type {BackButton} from '../../app/services/device/Device';
import {BackHandlerStack} from './BackHandlerStack';

/** The Escape key stands in for Android's Back button. */
export function createBrowserBackButton(): BackButton {
  const stack = new BackHandlerStack();
  // The capture phase, because a focused text input stops the event's propagation.
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        stack.press();
      }
    },
    {capture: true},
  );
  return stack;
}
