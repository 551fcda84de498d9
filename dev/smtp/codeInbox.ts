import {EventEmitter, once} from 'node:events';

const WAIT_TIMEOUT_MS = 10_000;

/** Holds the newest unread sign-in code of each address. */
export function createCodeInbox() {
  const unreadCodes = new Map<string, string>();
  const arrivals = new EventEmitter();

  function addCode(email: string, code: string) {
    unreadCodes.set(email, code);
    arrivals.emit(email);
  }

  /** Resolves with the newest unread code of `email`, and marks it as read. */
  async function waitForCode(email: string): Promise<string> {
    const address = email.trim().toLowerCase();
    if (!unreadCodes.has(address)) {
      await once(arrivals, address, {
        signal: AbortSignal.timeout(WAIT_TIMEOUT_MS),
      }).catch(() => {});
    }
    const code = unreadCodes.get(address);
    if (code === undefined) {
      throw new Error(
        `No code for ${address} arrived in ${WAIT_TIMEOUT_MS} ms`,
      );
    }
    unreadCodes.delete(address);
    return code;
  }

  return {addCode, waitForCode};
}
