import type {PdfRequest} from '../../app/services/documents/Documents';
import type {TimerNotification} from '../../app/services/notifications/TimerNotifications';

/** Effects that a browser cannot show, for end-to-end tests and the console. */
export interface PreviewLog {
  playedUris: string[];
  pdfRequests: PdfRequest[];
  pendingNotification: TimerNotification | null;
  openSettingsCount: number;
}

declare global {
  interface Window {
    previewLog: PreviewLog;
  }
}

export const previewLog: PreviewLog = {
  playedUris: [],
  pdfRequests: [],
  pendingNotification: null,
  openSettingsCount: 0,
};

window.previewLog = previewLog;
