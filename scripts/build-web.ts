import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|svg|ttf|webmanifest)$/;
/** The maximum, 11, takes over ten times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function exportWebApp(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Writes the `.br` and `.gz` copies that the server sends in place of `filePath`. */
async function writeCompressedCopies(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function buildWebApp(): Promise<void> {
  exportWebApp();
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(compressibleNames.map((name) => writeCompressedCopies(join(OUTPUT_DIRECTORY, name))));
}

void buildWebApp();
