import { waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  renderHookWithProviders,
} from '../../../../dev/testing';
import { useCatalog } from './useCatalog';

test.each([
  ['fr', 'Network A', 'Réseau A'],
  ['rw', 'Network A', 'Umuyoboro A'],
  ['fr', 'MTN', 'MTN'],
])(
  'in %s, the network label %s reads %s',
  async (language, label, expected) => {
    const services = createFakeServices();
    services.locale.getLanguageCodes = () => [language];
    services.fakeApi.setResponse('GET /v1/catalog', {
      networks: [{ code: 'netA', label, prefixes: ['078'] }],
    });

    const { result } = await renderHookWithProviders(useCatalog, { services });

    await waitFor(() =>
      expect(result.current.findNetworkLabel('netA')).toBe(expected)
    );
  }
);
