import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PERSISTENT_STORES } from '@/bootstrap/persistentStores';
import { hydrateStores } from '@/storage/hydrateStores';
import { getStoreValue } from '@/storage/persistentStore';

it.each(PERSISTENT_STORES.map((store) => [store.name, store]))(
  'opens a version 1 %s record whole',
  async (name, store) => {
    const recordText = readFileSync(path.join(__dirname, 'fixtures', 'version1', `${name}.json`), 'utf8');

    await hydrateStores({ getItem: async () => recordText, setItem: jest.fn() }, [store], new Date());

    expect(getStoreValue(store)).toEqual(JSON.parse(recordText).value);
  },
);
