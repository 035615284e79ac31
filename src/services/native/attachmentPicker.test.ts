import { attachmentPicker } from './attachmentPicker';

const mockPick = jest.fn();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: () => mockPick(),
  types: { pdf: 'com.adobe.pdf' },
}));

test('a picked file is uploaded by its URI', async () => {
  mockPick.mockResolvedValue([{ uri: 'content://1', name: 'a.pdf', size: 9 }]);

  expect(await attachmentPicker.pickFiles()).toMatchObject([
    { name: 'a.pdf', sizeBytes: 9, formPart: { uri: 'content://1' } },
  ]);
});

test('cancelling the picker is not an error', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await attachmentPicker.pickFiles()).toEqual([]);
});

test('any other error of the picker is passed on', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  mockPick.mockRejectedValue(error);

  await expect(attachmentPicker.pickFiles()).rejects.toBe(error);
});
