import type { Translation } from '../../types';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  nationalId: 'Carte d’identité',
  languageHint: 'Utilisée dans l’application et dans vos SMS.',
  wallet: 'Portefeuille',
  account: 'Compte',
  security: 'Sécurité',
};
