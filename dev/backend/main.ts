import { DEFAULT_BUNDLE_PATH } from '../../server/src/config';
import { readContentBundle } from '../../server/src/publishedContent';
import { FAKE_BACKEND_PORT } from './controlContract';
import { createFakeServer } from './fakeServer';

async function startFakeServer(): Promise<void> {
  const app = await createFakeServer(await readContentBundle(DEFAULT_BUNDLE_PATH));
  // All interfaces by default, so a phone on the same network reaches it.
  const url = await app.listen({ host: process.env.FAKE_BACKEND_HOST ?? '0.0.0.0', port: FAKE_BACKEND_PORT });
  console.log(`Fake backend listening on ${url}`);
}

startFakeServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
