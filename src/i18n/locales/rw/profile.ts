import type { Translation } from '../../types';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  nationalId: 'Indangamuntu',
  languageHint: 'Rukoreshwa muri porogaramu no muri SMS zawe.',
  wallet: 'Ikofi',
  account: 'Konti',
  security: 'Umutekano',
};
