import { describeBackendContract } from './support/backendContractSuite';
import type { ServerProcess } from './support/serverProcess';
import { createTestEnvironment, type TestEnvironment } from './support/testEnvironment';

let environment: TestEnvironment;
let server: ServerProcess;

beforeAll(async () => {
  environment = await createTestEnvironment();
  server = await environment.startServer();
});

afterAll(() => environment.dispose());

describeBackendContract({
  getUrl: () => server.url,
  async getStoredTexts(feedbackId) {
    const rows = await environment.database.queryRows('select text from feedback where id = $1', [feedbackId]);
    return rows.map((row) => row.text);
  },
});
