import {getRetryDelayMs} from '../../domain/backoff';
import type {Unsubscribe} from '../device/Device';

const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Calls `onChange` whenever the account's revisions need fetching again: after
 * a commit, after each connection, and when the session ends.
 */
export function subscribeToBackupEvents(
  serverUrl: string,
  token: string,
  onChange: () => void,
): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let retryIndex = 0;

  function openSocket() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/backup/events`);
    socket.onopen = () => {
      socket.send(token);
      onChange();
    };
    socket.onmessage = () => {
      retryIndex = 0;
      onChange();
    };
    socket.onclose = ({code}) => {
      if (code === SESSION_ENDED_CLOSE_CODE) {
        onChange();
      } else {
        reconnectTimer = setTimeout(
          openSocket,
          getRetryDelayMs(retryIndex++, Math.random()),
        );
      }
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
