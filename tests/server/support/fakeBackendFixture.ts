import { FAKE_BACKEND_PORT, type FakeBackendState } from '../../../dev/backend/controlContract';
import { createFakeServer } from '../../../dev/backend/fakeServer';
import { DEFAULT_BUNDLE_PATH } from '../../../server/src/config';
import { readContentBundle } from '../../../server/src/publishedContent';
import { test as previewTest } from '../../e2e/support/fixtures';

/** A Playwright test whose page talks to its own fake backend on a free loopback port. */
export const test = previewTest.extend<{ getBackendState: () => Promise<FakeBackendState> }>({
  getBackendState: [
    async ({ page }, runTest) => {
      const app = await createFakeServer(await readContentBundle(DEFAULT_BUNDLE_PATH));
      const baseUrl = await app.listen({ host: '127.0.0.1', port: 0 });
      await page.route(
        (url) => url.port === String(FAKE_BACKEND_PORT),
        (route) => route.continue({ url: `${baseUrl}${new URL(route.request().url()).pathname}` }),
      );
      await runTest(async () => (await app.inject('/control')).json());
      app.server.closeAllConnections();
      await app.close();
    },
    { auto: true },
  ],
});
