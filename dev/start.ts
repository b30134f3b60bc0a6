import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { requirePostgres } from './postgres/databases';

const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|vEthernet|virbr|vmnet|vboxnet|utun|tun|tailscale|wg)/;

function findLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_NAME.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

await requirePostgres();

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const lanAddress = findLanAddress();
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORT}`;

console.log(`
  Preview in a browser   http://localhost:${PREVIEW_PORT}
  Metro, for a phone     http://${lanAddress}:${METRO_PORT}
  Server                 ${phoneApiUrl}

  Sign in with any address. Its code is printed below.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    {
      name: 'metro',
      cwd: 'apps/mobile',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: phoneApiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      cwd: 'dev/preview',
      command: `setup-skia-web public && expo start --port ${PREVIEW_PORT}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://localhost:${PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
      },
    },
  ],
  { prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
