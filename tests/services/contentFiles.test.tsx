import { createDeviceContentFiles } from '@/services/contentFiles';

// jest-expo backs expo-file-system with an in-memory mock.

it('lists no files before the directory exists', async () => {
  expect(await createDeviceContentFiles().listFileNames()).toEqual([]);
});

it('replaces an existing target on move', async () => {
  const files = createDeviceContentFiles();
  await files.writeFile('target.json', 'old');
  await files.writeFile('source.json', 'new');

  await files.moveFile('source.json', 'target.json');

  expect(await files.listFileNames()).toEqual(['target.json']);
  expect(await files.readFile('target.json')).toBe('new');
});

it('deletes a file', async () => {
  const files = createDeviceContentFiles();
  await files.writeFile('obsolete.json', '{}');

  await files.deleteFile('obsolete.json');

  expect(await files.listFileNames()).not.toContain('obsolete.json');
});
