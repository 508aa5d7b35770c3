import { parseArgs } from 'node:util';

import { SUPPORTED_EDITION } from './edition';
import { importCatalogue } from './importCatalogue';
import { ImportError } from './ImportError';
import { resolveArgumentPath } from './resolveArgumentPath';
import { runCommand } from './runCommand';

const DEFAULT_OUTPUT_DIRECTORY = 'content/official';
const USAGE = 'Usage: npm run content:import -- <pdf> [--output-directory <directory>]';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const [pdfPath] = positionals;
  if (!pdfPath || positionals.length > 1) {
    throw new ImportError(`Received ${positionals.length} PDF paths, expected 1\n${USAGE}`);
  }
  const outputArgument = values['output-directory'];
  const outputDirectory = outputArgument ? resolveArgumentPath(outputArgument) : DEFAULT_OUTPUT_DIRECTORY;
  return importCatalogue(resolveArgumentPath(pdfPath), outputDirectory, SUPPORTED_EDITION);
});
