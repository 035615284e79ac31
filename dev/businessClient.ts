import axios from 'axios';

export interface SeedBusiness {
  kind: 'merchant' | 'agent';
  code: string;
  name: string;
  apiKey: string;
}

/** Acts as the seeded merchants and agents, for the dev panel and the tests. */
export function createBusinessClient(origin: string) {
  const client = axios.create({ baseURL: origin, proxy: false });

  return {
    async listBusinesses() {
      return (await client.get<SeedBusiness[]>('/dev/businesses')).data;
    },
    /** Calls the agent API. The result has `amount`, or an error's `message`. */
    async redeemCashOut(apiKey: string, phone: string, code: string) {
      const response = await client.post<{ amount?: number; message?: string }>(
        '/v1/agent/redemptions',
        { phone, code },
        {
          headers: {
            Authorization: `Bearer ${apiKey}`,
            'Idempotency-Key': crypto.randomUUID(),
          },
          validateStatus: null,
        }
      );
      return response.data;
    },
  };
}
