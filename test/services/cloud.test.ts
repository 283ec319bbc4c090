import type { CloudClient, Scopes } from '@/services/phone/cloud/CloudClient';
import { createGoogleDrive } from '@/services/phone/cloud/googleDrive';
import { createICloud } from '@/services/phone/cloud/iCloud';
import { createCloudStore } from '@/sync/cloud/cloudStore';

import { createNodeFiles } from '../../dev/node/files';
import { makeTemporaryFolder } from '../support/cleanUp';

const SCOPES = { hidden: 'app_data', visible: 'documents' } as Scopes;
const PLACEHOLDER = '.library.11111111-1111-4111-8111-111111111111.json.icloud';

const failure = (code: string) => Object.assign(new Error(code), { code });

function createClient(): jest.Mocked<CloudClient> {
  return {
    isCloudAvailable: jest.fn().mockResolvedValue(true),
    exists: jest.fn().mockResolvedValue(true),
    readdir: jest.fn().mockResolvedValue([]),
    stat: jest.fn().mockResolvedValue({ size: '3' }),
    uploadFile: jest.fn().mockResolvedValue(undefined),
    downloadFile: jest.fn().mockResolvedValue(undefined),
    unlink: jest.fn().mockResolvedValue(undefined),
    rmdir: jest.fn().mockResolvedValue(undefined),
    mkdir: jest.fn(),
    triggerSync: jest.fn().mockResolvedValue(undefined),
    setProviderOptions: jest.fn(),
  };
}

async function createDevice() {
  const root = `${makeTemporaryFolder()}/App Data`;
  const files = createNodeFiles(root);
  await files.write('scan.pdf', new Uint8Array(3));
  return { root, files, cache: files };
}

describe('iCloud', () => {
  async function openWithPlaceholder() {
    const client = createClient();
    client.readdir.mockResolvedValue(['Documents', PLACEHOLDER]);
    client.exists.mockImplementation(async (path) => path === '' || path === PLACEHOLDER);
    return { client, store: createCloudStore(createICloud(client, SCOPES), await createDevice()) };
  }

  test('a bundle that is not downloaded yet counts as a change', async () => {
    const { store } = await openWithPlaceholder();

    expect((await store.pull(new Map())).changed).toEqual(['library']);
  });

  test('a bundle that is not downloaded yet is asked for and waited for', async () => {
    const { client, store } = await openWithPlaceholder();
    await store.pull(new Map());

    expect(await store.resolve('library')).toEqual({ bundles: [], problems: ['waiting'] });
    expect(client.triggerSync).toHaveBeenCalledWith(PLACEHOLDER, SCOPES.hidden);
  });

  test('a download that iCloud will not start yet is waited for too', async () => {
    const { client, store } = await openWithPlaceholder();
    client.triggerSync.mockRejectedValue(failure('ERR_FILE_NOT_DOWNLOADABLE'));
    await store.pull(new Map());

    expect((await store.resolve('library')).problems).toEqual(['waiting']);
  });

  test('an upload replaces a file that is not downloaded yet', async () => {
    const client = createClient();
    const { files } = await createDevice();

    await createICloud(client, SCOPES).visible.upload('Scan.pdf', { files, path: 'scan.pdf' });

    expect(client.unlink).toHaveBeenCalledWith('.Scan.pdf.icloud', SCOPES.visible);
  });

  test('a file is handed over by its plain path', async () => {
    const client = createClient();
    const { root, files } = await createDevice();

    await createICloud(client, SCOPES).visible.upload('Scan.pdf', { files, path: 'scan.pdf' });

    expect(client.uploadFile.mock.calls[0][1]).toBe(`${root}/scan.pdf`);
  });
});

describe('Google Drive', () => {
  async function openDrive(...tokens: (string | null)[]) {
    const client = createClient();
    const access = { getToken: jest.fn(async () => tokens.shift() ?? null), clearToken: jest.fn() };
    const store = createCloudStore(createGoogleDrive(client, SCOPES, access), await createDevice());
    return { client, access, store };
  }

  test('without consent it is unavailable, and the user is not asked unbidden', async () => {
    const { access, store } = await openDrive(null);

    expect(await store.status()).toBe('unavailable');
    expect(access.getToken).toHaveBeenCalledWith(false);
  });

  test('declining the consent screen gives a message', async () => {
    const { store } = await openDrive(null);

    await expect(store.signIn()).rejects.toThrow('Sync needs access');
  });

  test.each(['ERR_AUTHENTICATION_FAILED', 'ERR_NETWORK_ERROR', 'ERR_UNKNOWN'])(
    'an expired token that shows as %s is replaced, and the call repeated',
    async (code) => {
      const { client, access, store } = await openDrive('expired', 'fresh');
      await store.status();
      client.readdir.mockRejectedValueOnce(failure(code)).mockResolvedValue(['Scan.pdf']);

      expect(await store.listPdfs()).toEqual(['Scan.pdf']);
      expect(access.clearToken).toHaveBeenCalledWith('expired');
    },
  );

  test('an upload that arrives empty fails, and the empty file is removed', async () => {
    const { client, store } = await openDrive('token');
    client.stat.mockResolvedValue({ size: 0 } as never);

    await expect(store.putPdf('Scan.pdf', 'scan.pdf')).rejects.toThrow('did not arrive whole');
    expect(client.unlink).toHaveBeenCalledWith('/Flatleaf/Scan.pdf', SCOPES.visible);
  });

  test('the Flatleaf folder is made for the first PDF', async () => {
    const { client, store } = await openDrive('token');
    client.exists.mockResolvedValue(false);

    await store.putPdf('Scan.pdf', 'scan.pdf');

    expect(client.mkdir.mock.calls).toEqual([['/Flatleaf', SCOPES.visible]]);
  });

  test('a folder that does not exist is empty', async () => {
    const { client, store } = await openDrive('token');
    client.readdir.mockRejectedValue(failure('ERR_FILE_NOT_FOUND'));

    expect(await store.listPdfs()).toEqual([]);
  });
});
