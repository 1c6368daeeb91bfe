/** `npm run dev`: the server processes with their stand-ins, Metro and the browser preview. */
import {rmSync} from 'node:fs';
import {parseArgs} from 'node:util';
import concurrently from 'concurrently';
import {
  checkServerPackages,
  SERVER_DIRECTORY,
  waitForServerStack,
} from './server';

const DATA_DIRECTORY = 'out/dev';

const {values: options} = parseArgs({
  options: {
    'no-simulator': {type: 'boolean', default: false},
    'port-offset': {type: 'string', default: '0'},
  },
});
const portOffset = Number(options['port-offset']);
const apiPort = 8000 + portOffset;
const upstreamsPort = 8001 + portOffset;
const metroPort = 8081 + portOffset;
const previewPort = 5173 + portOffset;
const isSimulated = !options['no-simulator'] && !process.env.AIS_FEED_URL;

checkServerPackages();
rmSync(`${DATA_DIRECTORY}/ready.json`, {force: true});

const {result} = concurrently(
  [
    {
      name: 'server',
      cwd: SERVER_DIRECTORY,
      command: [
        'exec .venv/bin/python -m dev.stack',
        `--data-directory ../${DATA_DIRECTORY}`,
        `--api-port ${apiPort} --upstreams-port ${upstreamsPort}`,
        isSimulated ? '--simulator' : '--no-simulator',
      ].join(' '),
      env: {PYTHONUNBUFFERED: '1'},
    },
    {
      name: 'metro',
      command: `exec react-native start --no-interactive --port ${metroPort}`,
    },
    {
      name: 'preview',
      command: `exec vite --config dev/web/vite.config.mts --port ${previewPort} --logLevel warn`,
      env: {
        API_URL: `http://127.0.0.1:${apiPort}`,
        VITE_STATUS_NOTE: isSimulated ? 'Positions are simulated' : '',
      },
    },
  ],
  {killOthersOn: ['failure', 'success'], prefixColors: 'auto'},
);
result.catch(() => {
  process.exitCode = 1;
});

waitForServerStack(DATA_DIRECTORY).then(() =>
  console.log(`
Wakeline is running${isSimulated ? ' on simulated positions' : ''}. Ctrl-C stops it.

  Preview   http://127.0.0.1:${previewPort}
  API       http://127.0.0.1:${apiPort}
  Metro     http://127.0.0.1:${metroPort}
  Mail      ${DATA_DIRECTORY}/mail
`),
);
