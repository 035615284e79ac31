import concurrently from 'concurrently';
import { devPorts } from '../dev/ports.mts';

const { apiPort, metroPort, previewPort } = devPorts;
// A phone that reaches the API over the LAN also needs Metro.
const metroHost = process.env.DEV_API_HOST ?? '127.0.0.1';

console.log(`
  Preview and dev panel  http://127.0.0.1:${previewPort}
  API                    http://127.0.0.1:${apiPort}/v1
  Metro                  http://127.0.0.1:${metroPort}

  The first start compiles the server. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${metroHost} --port ${metroPort}`,
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] }
);

// concurrently has already printed which command failed.
result.catch(() => {
  process.exitCode = 1;
});
