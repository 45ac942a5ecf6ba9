import {createReadStream} from 'node:fs';
import type {IncomingMessage, ServerResponse} from 'node:http';
import path from 'node:path';

const STYLES_DIRECTORY = path.join(__dirname, '../preview/styles');

const CONTENT_TYPE_BY_EXTENSION: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.ttf': 'font/ttf',
};

const FILE_PATH_BY_URL_PATH: Record<string, string> = {
  '/': path.join(__dirname, '../index.html'),
  '/styles/base.css': path.join(STYLES_DIRECTORY, 'base.css'),
  '/styles/phone.css': path.join(STYLES_DIRECTORY, 'phone.css'),
  '/styles/system.css': path.join(STYLES_DIRECTORY, 'system.css'),
  '/styles/panel.css': path.join(STYLES_DIRECTORY, 'panel.css'),
  '/fonts/fraunces-semibold.ttf':
    require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  '/fonts/roboto-regular.ttf':
    require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
  '/fonts/roboto-medium.ttf':
    require.resolve('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  '/fonts/roboto-bold.ttf':
    require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf'),
  '/fonts/icons.ttf':
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};

/** Connect middleware that serves the preview's page, styles and fonts. */
export function serveStaticFile(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const {pathname} = new URL(request.url ?? '/', 'http://localhost');
  const filePath = FILE_PATH_BY_URL_PATH[pathname];
  if (filePath === undefined) {
    next();
    return;
  }
  const contentType = CONTENT_TYPE_BY_EXTENSION[path.extname(filePath)]!;
  response.setHeader('Content-Type', contentType);
  createReadStream(filePath).pipe(response);
}
