import type { ServerEvent } from '@kalitka/api-types';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type ConnectionTiming = {
  firstRetryMs: number;
  maxRetryMs: number;
  /** React Native cannot see protocol pings, so after this much silence the app sends its own. */
  pingAfterMs: number;
  answerTimeoutMs: number;
};

const defaultTiming: ConnectionTiming = {
  firstRetryMs: 1000,
  maxRetryMs: 30_000,
  pingAfterMs: 30_000,
  answerTimeoutMs: 15_000,
};

export type ConnectionOptions = {
  url: string;
  token: string;
  /** From now on no event is missed; earlier ones may have been. */
  onReady: () => void;
  onEvent: (event: ServerEvent) => void;
  onUnauthorized: () => void;
  timing?: ConnectionTiming;
};

/** Between half and all of the doubled delay, so that phones do not reconnect in step after a restart. */
export function getRetryDelayMs(
  failureCount: number,
  { firstRetryMs, maxRetryMs }: ConnectionTiming,
): number {
  return Math.min(firstRetryMs * 2 ** failureCount, maxRetryMs) * (0.5 + Math.random() / 2);
}

/** One socket that stays connected between `open` and `close`. */
export class LiveConnection {
  private readonly timing: ConnectionTiming;
  private socket: WebSocket | undefined;
  /** The next step: a retry, a ping, or giving up on an answer. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isReady = false;

  constructor(private readonly options: ConnectionOptions) {
    this.timing = options.timing ?? defaultTiming;
  }

  open(): void {
    this.close();
    this.failureCount = 0;
    this.connect();
  }

  close(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private connect(): void {
    const socket = new WebSocket(this.options.url);
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: this.options.token }));
    socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.schedule(() => this.reconnect(), this.timing.answerTimeoutMs);
  }

  private handleEvent(event: ServerEvent): void {
    this.schedule(() => this.sendPing(), this.timing.pingAfterMs);
    if (event.type !== 'ready') {
      this.options.onEvent(event);
    } else if (!this.isReady) {
      // Any later `ready` only answers a ping.
      this.isReady = true;
      this.failureCount = 0;
      this.options.onReady();
    }
  }

  private handleClose(code: number | undefined): void {
    if (code !== UNAUTHORIZED_CLOSE_CODE) return this.reconnect();
    this.close();
    this.options.onUnauthorized();
  }

  private sendPing(): void {
    this.schedule(() => this.reconnect(), this.timing.answerTimeoutMs);
    this.socket?.send(JSON.stringify({ type: 'ping' }));
  }

  private reconnect(): void {
    this.close();
    this.schedule(() => this.connect(), getRetryDelayMs(this.failureCount, this.timing));
    this.failureCount += 1;
  }

  private schedule(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
