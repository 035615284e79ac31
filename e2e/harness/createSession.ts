import { type APIRequestContext, expect } from '@playwright/test';
import type {
  CodeRequest,
  Session,
  SignInRequest,
  Verification,
  VerificationRequest,
} from '../../src/api';

interface Login {
  phone: string;
  pin: string;
}

/** Signs in through the API, as a new device does. */
export async function createSession(
  request: APIRequestContext,
  { phone, pin }: Login,
  readCode: (phone: string) => Promise<string>
): Promise<Session> {
  async function post<Result>(path: string, data: object): Promise<Result> {
    const response = await request.post(path, { data });
    await expect(response).toBeOK();
    return response.json();
  }

  const purpose = 'sign_in';
  await post('/v1/one-time-codes', {
    phone,
    purpose,
    language: 'en',
  } satisfies CodeRequest);
  const { verificationToken } = await post<Verification>('/v1/verifications', {
    phone,
    purpose,
    code: await readCode(phone),
  } satisfies VerificationRequest);
  return post<Session>('/v1/sessions', {
    phone,
    credential: { pin },
    verificationToken,
    device: { name: 'Test phone', platform: 'web' },
  } satisfies SignInRequest);
}
