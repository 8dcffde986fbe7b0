import { build } from 'esbuild';

// The bundle resolves the `@/` alias and inlines the contract. Dependencies stay in node_modules.
void build({
  entryPoints: [
    'server/src/main.ts',
    'server/src/admin.ts',
    'server/src/text-extractor.ts',
    'server/src/calendar-scanner.ts',
  ],
  outdir: 'server/dist',
  outExtension: { '.js': '.mjs' },
  tsconfig: 'server/tsconfig.json',
  bundle: true,
  // Keeps the Redis and S3 clients in chunks that load only when their settings are present.
  splitting: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});
