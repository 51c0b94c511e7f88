import { act, renderHook } from '@testing-library/react-native';

import { RequestError } from '@/shared/api/request-error';

import { STALL_TIMEOUT_MS } from '../services/files-api';
import type { LocalFile } from './local-file';
import { useUpload } from './use-upload';

const file: LocalFile = {
  uri: 'file:///cache/receipt.pdf',
  name: 'Квитанция №5.pdf',
  contentType: 'application/pdf',
  sizeBytes: 1000,
};

/** Records what axios hands to the phone's XMLHttpRequest, and answers when a test says so. */
class RecordingRequest {
  static instances: RecordingRequest[] = [];

  headers: Record<string, string> = {};
  body?: { getParts: () => object[] };
  status = 0;
  responseText = '';
  onloadend: (() => void) | null = null;
  onProgress?: (event: object) => void;
  upload = {
    addEventListener: (type: string, listener: (event: object) => void) => {
      if (type === 'progress') this.onProgress = listener;
    },
    removeEventListener: () => undefined,
  };

  open() {}
  abort() {}

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body: RecordingRequest['body']) {
    this.body = body;
    RecordingRequest.instances.push(this);
  }

  reportProgress(loaded: number) {
    act(() => this.onProgress?.({ loaded, total: file.sizeBytes, lengthComputable: true }));
  }

  async respond(uploadId: string) {
    this.status = 201;
    this.responseText = JSON.stringify({ id: uploadId });
    await act(async () => this.onloadend?.());
  }
}

// axios reads these globals when it loads, and Jest's environment has Node's instead of the phone's.
jest.mock('axios', () => {
  Object.assign(globalThis, {
    XMLHttpRequest: globalThis.XMLHttpRequest ?? class {},
    FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  });
  return jest.requireActual('axios');
});

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderUpload() {
  const { result, unmount } = renderHook(useUpload);
  /** `outcome` resolves to the result or to the error. */
  async function startSending(send: (uploadId?: string) => Promise<unknown>, sentFile = file) {
    let outcome: Promise<unknown> | undefined;
    await act(async () => {
      outcome = result.current.sendWithFile(sentFile, send).catch((error) => error);
    });
    return { outcome, request: RecordingRequest.instances.at(-1)! };
  }
  return { result, unmount, startSending };
}

const returnUploadId = async (uploadId?: string) => uploadId;

beforeEach(() => {
  RecordingRequest.instances = [];
  Object.defineProperty(globalThis, 'XMLHttpRequest', {
    value: RecordingRequest,
    configurable: true,
  });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('sends a native part with its type, and leaves the content type to the phone', async () => {
  const { request } = await renderUpload().startSending(returnUploadId);

  expect(request.body?.getParts()).toMatchObject([
    {
      fieldName: 'file',
      uri: file.uri,
      name: file.name,
      headers: { 'content-type': 'application/pdf' },
    },
  ]);
  expect(request.headers).not.toHaveProperty('Content-Type');
});

it('reports progress', async () => {
  const { result, startSending } = renderUpload();
  const { request } = await startSending(returnUploadId);

  request.reportProgress(250);

  expect(result.current.progress).toBe(0.25);
});

it('lets a slow upload finish while bytes keep moving', async () => {
  const { outcome, request } = await renderUpload().startSending(returnUploadId);

  for (const loaded of [100, 200, 300]) {
    await advanceTime(STALL_TIMEOUT_MS - 1);
    request.reportProgress(loaded);
  }
  await request.respond('upload-1');

  expect(await outcome).toBe('upload-1');
});

it('times out when the upload stalls', async () => {
  const { result, startSending } = renderUpload();
  const { outcome } = await startSending(returnUploadId);

  await advanceTime(STALL_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
  expect(result.current.hasFailed).toBe(true);
});

it('reuses the upload when the request after it is retried', async () => {
  const { startSending } = renderUpload();
  const { request } = await startSending(() => Promise.reject(new RequestError('timeout')));
  await request.respond('upload-1');

  const { outcome } = await startSending(returnUploadId);

  expect(await outcome).toBe('upload-1');
  expect(RecordingRequest.instances).toHaveLength(1);
});

it.each(['upload_not_found', 'upload_already_attached'])('uploads again after %s', async (code) => {
  const refusal = new RequestError('refused', 404, { code, message: '' });
  const send = jest.fn(returnUploadId).mockRejectedValueOnce(refusal);
  const { request } = await renderUpload().startSending(send, { ...file, uploadId: 'expired' });

  await request.respond('upload-2');

  expect(send.mock.calls).toEqual([['expired'], ['upload-2']]);
});

it('sends nothing once its form has been closed', async () => {
  const { startSending, unmount } = renderUpload();
  const send = jest.fn();
  const { outcome } = await startSending(send);

  unmount();

  expect(await outcome).toBeInstanceOf(Error);
  expect(send).not.toHaveBeenCalled();
});
