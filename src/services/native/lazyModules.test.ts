import { createFakeServices } from '../../../dev/testing';
import '../../App';
import { createPdfFile } from '../../components/documents/utils/createPdfFile';
import type { PdfDescription } from '../../components/documents/types';
import { i18n } from '../../i18n';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';

// Importing this file fails if the launch code evaluates one of these libraries.
jest.mock('pdf-lib', () => {
  throw new Error('pdf-lib was evaluated');
});
jest.mock('@pdf-lib/fontkit', () => {
  throw new Error('@pdf-lib/fontkit was evaluated');
});
jest.mock('react-native-camera-kit', () => {
  throw new Error('react-native-camera-kit was evaluated');
});
jest.mock('@sentry/react-native', () => {
  throw new Error('@sentry/react-native was evaluated');
});
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

test('the PDF libraries are evaluated for the first PDF', async () => {
  const { files } = createFakeServices();

  const file = createPdfFile({} as PdfDescription, files, i18n.t);

  await expect(file).rejects.toThrow(/pdf-lib.* was evaluated/);
});

test('the camera library is not evaluated for a permission check', async () => {
  await expect(camera.hasPermission()).resolves.toBe(true);
});

test('Sentry is not evaluated without a DSN', () => {
  const { reportError } = createCrashReporter({});

  expect(() => reportError(new Error('failed'))).not.toThrow();
});
