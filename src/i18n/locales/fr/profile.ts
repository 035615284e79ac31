import type { Translation } from '../../types';
import type { profile as english } from '../en/profile';

export const profile: Translation<typeof english> = {
  nationalId: 'Carte d’identité',
  languageHint: 'Utilisée dans l’application et dans vos SMS.',
  security: 'Sécurité',
  signOut: 'Se déconnecter',
  signOutTitle: 'Se déconnecter d’Agaseke\u00a0?',
  signOutMessage:
    'Votre argent reste dans votre portefeuille. Pour vous reconnecter, il vous faudra votre numéro et votre PIN.',
};
