export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface Ids {
  /** A random UUID. */
  createId(): string;
}

/** Does nothing on a device without a vibration motor. */
export interface Haptics {
  playTap(): void;
  /** The vibration at the end of a timer. */
  playAlert(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until every returned release function has been called. */
  acquireLock(): () => void;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A system prompt over the app counts as foreground on iOS, and as background on Android. */
export interface AppState {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Android's Back button and gesture. */
export interface BackButton {
  /** The newest handler runs first, and consumes the press by returning true. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface Locale {
  /** An ISO 3166-1 code, such as `US`, or null when the device has none. */
  getRegionCode(): string | null;
}

export interface SplashScreen {
  hide(): void;
}
