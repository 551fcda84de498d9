import type {
  AppState,
  Haptics,
  KeepAwake,
  Network,
} from '../../app/services/device/Device';

class ObservableFlag {
  protected value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe = (listener: (value: boolean) => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  protected setValue(value: boolean): void {
    this.value = value;
    [...this.listeners].forEach(listener => listener(value));
  }
}

export class FakeNetwork extends ObservableFlag implements Network {
  isOnline = async () => this.value;

  setOnline(isOnline: boolean): void {
    this.setValue(isOnline);
  }
}

export class FakeAppState extends ObservableFlag implements AppState {
  isForeground = () => this.value;

  setForeground(isForeground: boolean): void {
    this.setValue(isForeground);
  }
}

export class FakeHaptics implements Haptics {
  tapCount = 0;
  alertCount = 0;

  playTap(): void {
    this.tapCount += 1;
  }

  playAlert(): void {
    this.alertCount += 1;
  }
}

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isActive(): boolean {
    return this.locks.size > 0;
  }

  acquireLock = () => {
    const lock = Symbol();
    this.locks.add(lock);
    return () => {
      this.locks.delete(lock);
    };
  };
}
