export const PASSCODE_LENGTH = 4;
const MAX_PASSCODE_ATTEMPTS = 5;
export const PASSCODE_BLOCK_MS = 60_000;
export const RECOVERY_DELAY_MS = 10 * 60_000;
export const UNLOCK_HOLD_MS = 3000;

export interface PasscodeAttempts {
  failedCount: number;
  /** Epoch milliseconds before which no passcode is checked. */
  blockedUntil: number;
  /** Epoch milliseconds from which a forgotten passcode can be removed. */
  recoveryAt: number | null;
}

export interface LockState {
  /** The navigation stack that a relaunch reopens, or null when unlocked. */
  lockedRoutes: {name: string; params?: object}[] | null;
  /** Kept outside the keychain, whose passcode outlives a reinstall on iOS. */
  isPasscodeSet: boolean;
  attempts: PasscodeAttempts;
}

export const initialLockState: LockState = {
  lockedRoutes: null,
  isPasscodeSet: false,
  attempts: {failedCount: 0, blockedUntil: 0, recoveryAt: null},
};

/** Every `MAX_PASSCODE_ATTEMPTS` failures block entry, each time for longer. */
export function recordFailedAttempt(
  attempts: PasscodeAttempts,
  now: number,
): PasscodeAttempts {
  const failedCount = attempts.failedCount + 1;
  const isBlocked = failedCount % MAX_PASSCODE_ATTEMPTS === 0;
  const blockMs = (failedCount / MAX_PASSCODE_ATTEMPTS) * PASSCODE_BLOCK_MS;

  return {
    ...attempts,
    failedCount,
    blockedUntil: isBlocked ? now + blockMs : 0,
  };
}

export function countRemainingAttempts({
  failedCount,
}: PasscodeAttempts): number {
  return MAX_PASSCODE_ATTEMPTS - (failedCount % MAX_PASSCODE_ATTEMPTS);
}
