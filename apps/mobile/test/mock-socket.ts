import type { ServerEvent } from '@kalitka/api-types';

/** Stands in for the phone's WebSocket and for the server at its other end. */
export class MockSocket {
  static instances: MockSocket[] = [];
  /** Set to false for a server that accepts connections and never answers. */
  static isAnswering = true;

  sentFrames: { type: string; token?: string }[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    MockSocket.instances.push(this);
    void Promise.resolve().then(() => this.onopen?.());
  }

  static reset() {
    MockSocket.instances = [];
    MockSocket.isAnswering = true;
  }

  static getLatest() {
    return MockSocket.instances[MockSocket.instances.length - 1];
  }

  send(frame: string) {
    this.sentFrames.push(JSON.parse(frame));
    if (MockSocket.isAnswering) this.emit({ type: 'ready' });
  }

  close() {
    this.isClosed = true;
  }

  emit(event: ServerEvent) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  /** Emits one event every `intervalMs`, and resolves after the last. */
  async emitOnTimer(events: ServerEvent[], intervalMs: number) {
    for (const event of events) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      this.emit(event);
    }
  }

  closeFromServer(code: number) {
    this.onclose?.({ code });
  }
}
