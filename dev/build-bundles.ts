import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EXPO_ENVIRONMENT } from './expo-environment';

const APP_DIRECTORY = 'apps/mobile';
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|bench|apps\/mobile\/test)\//;

function verifyBundle(platform: string): void {
  const directory = join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} must contain a Hermes bundle`);
  const bundlePath = join(directory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(`/${APP_DIRECTORY}/index.ts`))
    throw new Error(`the sources of ${bundlePath}.map must be relative to the repository root`);
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}

if (!process.env.EXPO_PUBLIC_API_URL)
  console.warn(
    'EXPO_PUBLIC_API_URL is not set: these bundles check the build, but cannot be shipped.',
  );
execSync('expo export --platform android --platform ios --source-maps', {
  cwd: APP_DIRECTORY,
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: 'inherit',
});
verifyBundle('android');
verifyBundle('ios');
