import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/testing';
import { renderLoadedHome, restartApp } from '../../dev/testing/homeState';
import { i18n } from '../i18n';
import { selectIsBalanceHidden, setLanguage, toggleBalanceHidden } from '.';

jest.useFakeTimers();

it.each([
  [['sw', 'rw', 'en'], 'rw'],
  [['de'], 'en'],
])('device languages %j select %s', async (languageCodes, expected) => {
  const services = createFakeServices();
  services.locale.getLanguageCodes = () => languageCodes;

  await renderLoadedHome(services);

  expect(i18n.language).toBe(expected);
});

it('prefers the chosen language to the device language after a restart', async () => {
  const app = await renderLoadedHome();
  await act(async () => app.store.dispatch(setLanguage('fr')));

  await restartApp(app);

  expect(i18n.language).toBe('fr');
});

it('keeps the balance hidden after a restart', async () => {
  const app = await renderLoadedHome();
  await act(async () => app.store.dispatch(toggleBalanceHidden()));

  const { store } = await restartApp(app);

  expect(selectIsBalanceHidden(store.getState())).toBe(true);
});
