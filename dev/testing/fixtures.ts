import type { Home, User } from '../../src/api';

export const TEST_SESSION_TOKEN = 'test-session-token';

export const testUser: User = {
  id: '0b0e7d3c-5a41-4c1f-9d55-1f6f0c9a2e10',
  phone: '+250780000123',
  fullName: 'Aline Uwase',
  nationalIdLastDigits: '0123',
  isPartner: false,
  language: 'en',
};

export function createHome(balance: number): Home {
  return {
    user: testUser,
    wallet: { balance, status: 'active' },
    recentTransactions: [],
  };
}
