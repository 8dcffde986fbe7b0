import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const OUTPUT_DIRECTORY = 'dist/web';
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|svg|ttf|webmanifest)$/;
const FAST_BROTLI_QUALITY = 9;

function exportWebApp(): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Bundles the service worker with the list of exported files that it precaches. */
async function buildServiceWorker(): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ['**/*'],
    // The default ignores `node_modules`, which is part of the path of the exported fonts.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(`The precache would be incomplete: ${warnings.join(' ')}`);
  await build({
    entryPoints: ['service-worker/index.ts'],
    outfile: join(OUTPUT_DIRECTORY, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}

/** Writes the `.br` and `.gz` copies that the server sends in place of `filePath`. */
async function writeCompressedCopies(filePath: string, brotliQuality: number): Promise<void> {
  const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: brotliQuality } };
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, brotliOptions));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** The maximum quality saves a tenth but takes over ten times as long, so only the first load gets it. */
async function compressFiles(): Promise<void> {
  const html = await readFile(join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const fileNames = await readdir(OUTPUT_DIRECTORY, { recursive: true });
  const compressibleNames = fileNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(
    compressibleNames.map((name) => {
      const quality = html.includes(basename(name)) ? constants.BROTLI_MAX_QUALITY : FAST_BROTLI_QUALITY;
      return writeCompressedCopies(join(OUTPUT_DIRECTORY, name), quality);
    }),
  );
}

async function buildWebApp(): Promise<void> {
  exportWebApp();
  await buildServiceWorker();
  await compressFiles();
}

void buildWebApp();
