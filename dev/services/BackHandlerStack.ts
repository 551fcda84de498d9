import type {BackButton} from '../../app/services/device/Device';

/** Dispatches a Back press in the order that Android's `BackHandler` does. */
export class BackHandlerStack implements BackButton {
  private handlers: (() => boolean)[] = [];

  subscribe = (handler: () => boolean) => {
    this.handlers = [handler, ...this.handlers];
    return () => {
      this.handlers = this.handlers.filter(other => other !== handler);
    };
  };

  /** Returns whether a handler consumed the press. */
  press(): boolean {
    return this.handlers.some(handler => handler());
  }
}
