// Exports the production entry for iOS and Android, and checks what each bundle holds.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;

/** The fonts that src/shared/theme/fonts.ts loads, by file name without the extension. */
const USED_FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
];

/** A CSS variable whose full name occurs only in NativeWind's compiled styles. */
const COMPILED_STYLE_MARKER = '--color-accent';

/** The Hermes compiler is not published for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles() {
  const flags = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    // As in a release build, this moves the debug tables from the bytecode to the source map.
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ALDER_API_URL: 'https://cards.example.com',
      ALDER_SUPPORT_PHONE: '+18005550199',
      ...process.env,
      EXPO_OFFLINE: '1',
    },
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function isUnusedFont(source) {
  const isFontOrGlyphMap = /\.(ttf|otf)$|\/glyphmaps\//.test(source);
  return isFontOrGlyphMap && !USED_FONTS.includes(path.parse(source).name);
}

function findProblems(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundlePath);
  const byteCount = bundle.length;
  // Each source is a path from the project root, such as /src/app.tsx.
  const { sources } = readJson(`${bundlePath}.map`);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript (size not checked)';
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${format}`);

  const problems = [
    ...sources
      .filter((source) => /^\/(dev|tests)\//.test(source))
      .map((source) => `holds the development file ${source}`),
    ...sources.filter(isUnusedFont).map((source) => `holds the unused font ${source}`),
  ];
  if (!sources.includes('/src/app.tsx')) {
    problems.push('has no source /src/app.tsx, so its source paths cannot be checked');
  }
  if (!bundle.includes(COMPILED_STYLE_MARKER)) {
    problems.push(`has no compiled styles: ${COMPILED_STYLE_MARKER} is missing`);
  }
  if (HAS_HERMES_COMPILER && byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`has ${byteCount} bytes, above the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return problems.map((problem) => `The ${platform} bundle ${problem}`);
}

exportBundles();
const problems = PLATFORMS.flatMap(findProblems);
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length === 0 ? 0 : 1;
