import {readFile} from 'node:fs/promises';
import {z} from 'zod/v3';
import {describeError, runScenario} from './runScenario';

const scenarioFileSchema = z.array(z.object({title: z.string()}).passthrough());

async function runFiles(filePaths: string[]): Promise<void> {
  let passedCount = 0;
  let failedCount = 0;

  function reportResult(title: string, failure: string | null): void {
    if (failure === null) {
      passedCount += 1;
      console.log(`PASS ${title}`);
    } else {
      failedCount += 1;
      console.log(`FAIL ${title}: ${failure}`);
    }
  }

  for (const filePath of filePaths) {
    try {
      // TextDecoder drops the byte order mark that Windows editors write.
      const text = new TextDecoder().decode(await readFile(filePath));
      for (const scenario of scenarioFileSchema.parse(JSON.parse(text))) {
        reportResult(
          scenario.title,
          await runScenario(scenario).catch(describeError),
        );
      }
    } catch (error) {
      reportResult(filePath, describeError(error));
    }
  }
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length === 0) {
  console.error('Usage: npm run -s simulate -- FILE...');
  process.exitCode = 2;
} else {
  runFiles(fileArguments);
}
