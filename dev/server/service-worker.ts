import { build } from 'esbuild';
import { Router } from 'express';

/** Serves the service worker without its precache, which would hide code changes. */
export function createServiceWorkerRouter(): Router {
  return Router().get('/service-worker.js', async (_request, response) => {
    const { outputFiles } = await build({
      stdin: { contents: `import './notifications'; import './push';`, resolveDir: 'service-worker' },
      bundle: true,
      write: false,
    });
    response.type('js').set('Service-Worker-Allowed', '/').send(outputFiles[0]?.text);
  });
}
