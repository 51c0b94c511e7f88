// Checks the native export in dist/native, and prints its sizes.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 6_700_000;
const MAX_EXPORT_BYTES = 9_000_000;

const appDirectory = path.resolve(import.meta.dirname, '..');
const exportDirectory = path.join(appDirectory, 'dist/native');
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const { colors } = readJson(path.join(appDirectory, 'src/shared/theme/tokens.json'));
const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
// The variable names are present only if NativeWind compiled the colour classes.
const expectedStrings = [
  ...Object.values(colors.light),
  ...Object.values(colors.dark),
  '--color-primarySoft',
];

function findProblems(platform) {
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, bundle);
  const content = readFileSync(bundlePath);
  const assetPaths = new Set(assets.map((asset) => path.join(exportDirectory, asset.path)));
  const exportBytes = [...assetPaths].reduce(
    (total, assetPath) => total + statSync(assetPath).size,
    content.length,
  );
  console.log(`${platform}: bundle ${content.length} bytes, with assets ${exportBytes} bytes`);

  const mapName = readdirSync(path.dirname(bundlePath)).find((name) => name.endsWith('.map'));
  const { sources } = readJson(path.join(path.dirname(bundlePath), mapName));
  return [
    content.length > MAX_BUNDLE_BYTES && `the bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
    exportBytes > MAX_EXPORT_BYTES && `the export exceeds ${MAX_EXPORT_BYTES} bytes`,
    ...expectedStrings
      .filter((text) => !content.includes(text))
      .map((text) => `token ${text} is missing`),
    ...sources
      .filter((source) => /mobile\/(dev|test)\//.test(source))
      .map((source) => `${source} is bundled`),
  ]
    .filter(Boolean)
    .map((problem) => `${platform}: ${problem}`);
}

const problems = ['android', 'ios'].flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
