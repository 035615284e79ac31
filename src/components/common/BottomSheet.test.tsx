import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderWithProviders } from '../../../dev/testing';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';

async function renderOpenSheet(onClose = jest.fn()) {
  await renderWithProviders(
    <>
      <AppText>Screen content</AppText>
      <BottomSheet isOpen title="Sheet title" onClose={onClose}>
        {null}
      </BottomSheet>
    </>
  );
  await screen.findByText('Sheet title');
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides its screen from screen readers', async () => {
  await renderOpenSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('Android Back closes the sheet instead of the screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderOpenSheet(onClose);

  const [[, handleBack]] = addEventListener.mock.calls;

  expect(handleBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
