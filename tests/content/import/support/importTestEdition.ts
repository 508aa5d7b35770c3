// pdf.js is an ES module that Jest cannot load, so the tests run the import in a child process.
import { importCatalogue } from '../../../../content/import/importCatalogue';
import { runCommand } from '../../../../content/import/runCommand';

const [pdfPath = '', outputDirectory = ''] = process.argv.slice(2);

void runCommand(() =>
  importCatalogue(pdfPath, outputDirectory, {
    effectiveDate: '02. Mai 2001',
    questionCount: 1,
    wordingDigest: '42ad4beceb57ba1fe24e2d9b062e914afa853522dbc2eab56bb2a36aab815fef',
  }),
);
