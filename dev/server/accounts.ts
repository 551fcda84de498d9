import {randomInt, randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

import {Backup} from './backup';
import {
  ApiError,
  type ApiRequest,
  type ApiResponse,
  createJsonResponse,
  parseJsonFields,
  type Schemas,
} from './http';
import {RateLimit} from './rateLimit';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const MAX_GUESSES_PER_CODE = 5;
/** Every client of a loopback server has the same address. */
const CLIENT_ADDRESS = '127.0.0.1';

export interface Account {
  id: string;
  email: string;
  backup: Backup;
}

/** Sign-in codes, sessions and accounts. Emits `sessionEnded`. */
export class Accounts extends EventEmitter {
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly sessionsByToken = new Map<
    string,
    {account: Account; expiresAt: number}
  >();
  private readonly codesByEmail = new Map<
    string,
    {code: string; expiresAt: number; guessCount: number}
  >();
  private readonly limits = {
    clientSendsPerHour: new RateLimit(60, HOUR_MS),
    emailSendsPerDay: new RateLimit(10, DAY_MS),
    emailSendsPerMinute: new RateLimit(1, MINUTE_MS),
    emailFailuresPerDay: new RateLimit(10, DAY_MS),
  };

  constructor(
    private readonly getTime: () => number,
    private readonly sendCode: (email: string, code: string) => void,
  ) {
    super();
    this.setMaxListeners(0);
  }

  requestCode(request: ApiRequest): ApiResponse {
    const email = parseEmail(parseJsonFields(request.body).email);
    const now = this.getTime();
    const sendLimits = [
      [this.limits.emailSendsPerDay, email],
      [this.limits.clientSendsPerHour, CLIENT_ADDRESS],
      [this.limits.emailSendsPerMinute, email],
    ] as const;
    sendLimits.forEach(([limit, subject]) => limit.enforceLimit(subject, now));
    sendLimits.forEach(([limit, subject]) => limit.recordEvent(subject, now));

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    this.codesByEmail.set(email, {
      code,
      expiresAt: now + CODE_LIFETIME_MS,
      guessCount: 0,
    });
    this.sendCode(email, code);
    return {status: 204};
  }

  verifyCode(request: ApiRequest): ApiResponse {
    const fields = parseJsonFields(request.body);
    if (typeof fields.code !== 'string') {
      throw new ApiError(400, 'invalid_request');
    }
    const email = parseEmail(fields.email);
    const now = this.getTime();
    this.limits.emailFailuresPerDay.enforceLimit(email, now);

    const issued = this.codesByEmail.get(email);
    if (issued) {
      issued.guessCount += 1;
    }
    if (
      issued?.code !== fields.code ||
      issued.guessCount > MAX_GUESSES_PER_CODE ||
      issued.expiresAt <= now
    ) {
      this.limits.emailFailuresPerDay.recordEvent(email, now);
      throw new ApiError(401, 'invalid_code');
    }
    this.codesByEmail.delete(email);
    return createJsonResponse(this.createSession(email));
  }

  /** Creates the account if it does not exist. */
  createSession(email: string): Schemas['SignInResponse'] {
    const account = this.accountsByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      backup: new Backup(this.getTime),
    };
    this.accountsByEmail.set(email, account);
    const token = randomUUID();
    const expiresAt = this.getTime() + SESSION_LIFETIME_MS;
    this.sessionsByToken.set(token, {account, expiresAt});
    return {
      token,
      accountId: account.id,
      expiresAt: new Date(expiresAt).toISOString(),
    };
  }

  /** Returns the account of a session that has not ended. */
  findAccount(token: string): Account | undefined {
    const session = this.sessionsByToken.get(token);
    const isActive =
      session &&
      session.expiresAt > this.getTime() &&
      !this.isDeleted(session.account);
    return isActive ? session.account : undefined;
  }

  requireAccount(request: ApiRequest): Account {
    const account = this.findAccount(getBearerToken(request));
    if (!account) {
      throw new ApiError(401, 'unauthorized');
    }
    return account;
  }

  deleteSession(request: ApiRequest): ApiResponse {
    this.requireAccount(request);
    this.sessionsByToken.delete(getBearerToken(request));
    this.emit('sessionEnded');
    return {status: 204};
  }

  deleteAccount(request: ApiRequest): ApiResponse {
    const session = this.sessionsByToken.get(getBearerToken(request));
    const isRetry = session && this.isDeleted(session.account);
    if (!isRetry) {
      this.accountsByEmail.delete(this.requireAccount(request).email);
      this.emit('sessionEnded');
    }
    return {status: 204};
  }

  endAllSessions() {
    this.sessionsByToken.clear();
    this.emit('sessionEnded');
  }

  resetRateLimits() {
    Object.values(this.limits).forEach(limit => limit.clearEvents());
  }

  removeMediaFiles() {
    this.accountsByEmail.forEach(account => account.backup.removeMediaFiles());
  }

  private isDeleted(account: Account) {
    return this.accountsByEmail.get(account.email) !== account;
  }
}

function getBearerToken(request: ApiRequest): string {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
}

function parseEmail(value: unknown): string {
  if (typeof value !== 'string') {
    throw new ApiError(400, 'invalid_request');
  }
  const email = value.trim().toLowerCase();
  if (email.length > 254 || !/^[^\s@"]+@[^\s@"]+$/.test(email)) {
    throw new ApiError(400, 'invalid_email');
  }
  return email;
}
