import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY } from './paths';

const INPUT_DIRECTORIES = ['assets', 'dev', 'patches', 'src'];
const INPUT_FILES = ['babel.config.js', 'metro.config.js', 'package-lock.json'];
const DIGEST_PATH = path.join(PREVIEW_DIRECTORY, 'inputs.sha256');

function hashInputs(): string {
  const filePaths = INPUT_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' }).map((name) =>
      path.join(directory, name),
    ),
  );
  const hash = createHash('sha256');
  for (const filePath of [...INPUT_FILES, ...filePaths].sort()) {
    const absolutePath = path.join(PROJECT_DIRECTORY, filePath);
    if (!filePath.includes('.test.') && statSync(absolutePath).isFile()) {
      hash.update(filePath).update(readFileSync(absolutePath));
    }
  }
  return hash.digest('hex');
}

/** Bundles the preview into PREVIEW_DIRECTORY, unless the last build had the same inputs. */
export async function buildPreview(): Promise<void> {
  const digest = hashInputs();
  if (existsSync(DIGEST_PATH) && readFileSync(DIGEST_PATH, 'utf8') === digest) {
    return;
  }
  rmSync(PREVIEW_DIRECTORY, { recursive: true, force: true });
  mkdirSync(path.join(PREVIEW_DIRECTORY, 'dev'), { recursive: true });
  await promisify(execFile)(
    'npx',
    [
      'react-native',
      'bundle',
      '--platform=web',
      '--entry-file=dev/preview.tsx',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${PREVIEW_DIRECTORY}/dev/preview.bundle`,
      `--assets-dest=${PREVIEW_DIRECTORY}`,
    ],
    { cwd: PROJECT_DIRECTORY },
  );
  copyFileSync(
    path.join(PROJECT_DIRECTORY, 'dev/index.html'),
    path.join(PREVIEW_DIRECTORY, 'dev/index.html'),
  );
  writeFileSync(DIGEST_PATH, digest);
}
