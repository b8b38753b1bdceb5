import {readOptions} from './inspect/options';
import {reportCatalog, reportFile} from './inspect/report';

const complain = (message: string): void => console.error(message.replace(/\s+/g, ' '));

try {
  const options = readOptions(process.argv.slice(2));
  const report =
    options.file === null ? reportCatalog(options) : reportFile(options.file, options, complain);
  console.log(JSON.stringify(report, null, 2));
} catch (error) {
  complain(error instanceof Error ? error.message : String(error));
  process.exitCode = 1;
}
