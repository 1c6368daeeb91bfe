import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {findFreePort, startServer} from './server';

const startPreview = async (outDir: string): Promise<() => Promise<void>> => {
  process.env.VITE_STATUS_NOTE = 'Positions are simulated';
  const vite = await import('vite');
  const config = {
    configFile: 'dev/web/vite.config.mts',
    logLevel: 'error',
    build: {outDir},
    preview: {port: await findFreePort()},
  } as const;
  await vite.build(config);
  const preview = await vite.preview(config);
  process.env.PREVIEW_URL = preview.resolvedUrls?.local[0];
  return () => preview.close();
};

/** Serves a production build of the preview, against the server at API_URL or else a temporary one. */
export default async function startStack(): Promise<() => Promise<void>> {
  mkdirSync('out', {recursive: true});
  const dataDirectory = mkdtempSync(resolve('out/stack-'));
  const server = process.env.API_URL ? null : await startServer(dataDirectory);
  process.env.API_URL ??= server?.url;
  const stopPreview = await startPreview(resolve(dataDirectory, 'preview'));
  Object.assign(process.env, await server?.waitUntilReady());

  return async () => {
    await stopPreview();
    await server?.stop();
    rmSync(dataDirectory, {recursive: true});
  };
}
