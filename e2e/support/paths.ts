import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/e2e/preview');
export const SERVER_BINARY = path.join(PROJECT_DIRECTORY, 'build/e2e/dev-server');
export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
