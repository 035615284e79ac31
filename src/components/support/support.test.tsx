import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createFakeServices,
  pressButton,
  renderWithProviders,
  testUser,
} from '../../../dev/testing';
import { fillField } from '../../../dev/testing/auth';
import type { TicketThread } from '../../api';
import { Stack } from '../../navigation/stack';
import type { AttachmentPicker } from '../../services/attachmentPicker';
import { supportScreens } from './screens';

const thread: TicketThread = {
  ticket: {
    id: 'ticket-1',
    number: 1,
    subject: 'No token',
    status: 'answered',
    createdAt: '2027-01-10T10:00:00Z',
  },
  messages: [],
  attachments: [],
};

async function renderContactUs() {
  const services = createFakeServices();
  const { setResponse } = services.fakeApi;
  setResponse('GET /v1/tickets', { items: [thread.ticket] });
  setResponse('GET /v1/tickets/ticket-1', thread);
  setResponse('POST /v1/tickets/ticket-1/replies', thread);
  const attachmentPicker: AttachmentPicker = services.attachmentPicker;
  attachmentPicker.pickFiles = async () => [
    { name: 'receipt.pdf', sizeBytes: 100, formPart: new Blob() },
  ];
  await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>{supportScreens}</Stack.Navigator>
    </NavigationContainer>,
    { services, user: testUser }
  );
}

test('Back asks before it discards an attachment', async () => {
  await renderContactUs();
  await pressButton('Write a message');
  await pressButton('Attach a file');

  await pressButton('Back');

  expect(await screen.findByText(/attach your files again/)).toBeOnTheScreen();
});

test('an empty reply disables Send, and shows no error', async () => {
  await renderContactUs();
  await pressButton(/No token/);
  const field = await screen.findByLabelText('Your reply');

  fireEvent(field, 'focus');
  fireEvent(field, 'blur');

  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  expect(screen.queryByText('Enter your message.')).toBeNull();
});

test('a sent reply is announced', async () => {
  await renderContactUs();
  await pressButton(/No token/);
  await fillField('Your reply', 'Thank you.');

  await pressButton('Send message');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('We have your message')
    )
  );
});
