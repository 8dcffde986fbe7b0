import { readDeploymentBlock } from './deployment-page';
import { LOOPBACK_ADDRESS, type ProgramLocation, startProgram } from './programs';

const TEMPORARY_PATH_MODULES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** The deployment page's configuration, with the test's ports and directory, and without TLS. */
function buildConfiguration({ directory, port }: ProgramLocation, upstreamPort: string) {
  const site = readDeploymentBlock('madang.conf')
    .replaceAll(/listen .*;/g, `listen ${LOOPBACK_ADDRESS}:${port};`)
    .replaceAll(/ssl_.*;/g, '')
    .replaceAll(/server [\d.:]+;/g, `server ${LOOPBACK_ADDRESS}:${upstreamPort};`)
    .replaceAll('/var/log/nginx', directory);
  const temporaryPaths = TEMPORARY_PATH_MODULES.map((name) => `${name}_temp_path ${directory}/${name};`);
  return `
    daemon off;
    master_process off;
    pid ${directory}/nginx.pid;
    error_log stderr;
    events {}
    http { access_log off; ${temporaryPaths.join(' ')}\n${site} }`;
}

export async function startNginx(upstreamPort: string) {
  const nginx = await startProgram({
    name: 'nginx',
    createFiles: (location) => ({ 'nginx.conf': buildConfiguration(location, upstreamPort) }),
    listArguments: ({ directory }) => ['-e', 'stderr', '-c', `${directory}/nginx.conf`],
  });
  return { ...nginx, url: `http://${LOOPBACK_ADDRESS}:${nginx.port}` };
}
