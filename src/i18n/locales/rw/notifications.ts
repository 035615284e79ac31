import type { Translation } from '../../types';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Amamenyesha',
  hasUnread: 'Amamenyesha, harimo atarasomwa',
  new: 'Bishya',
  empty: 'Nta kintu kirahari. Amakuru y’amafaranga yawe azagaragara hano.',
  categories: {
    transactions: 'Ubwishyu',
    loans: 'Inguzanyo',
    requests: 'Ubusabe',
    promotions: 'Poromosiyo',
    account: 'Konti n’umutekano',
    support: 'Ubufasha',
  },
  permission: {
    title: 'Kumenya ko amafaranga yaje',
    reason: 'Emera amamenyesha umenye iby’ubwishyu n’ubusabe.',
    allow: 'Emera',
    postpone: 'Si ubu',
    denied:
      'Telefoni yawe ibuza amamenyesha ya Agaseke. Ushobora kuyasomera muri porogaramu.',
    openSettings: 'Fungura Igenamiterere',
  },
  settings: {
    title: 'Guhitamo amamenyesha',
    examples: {
      transactions: 'Ayinjiye n’ayasohotse',
      loans: 'Ibyemezo n’amatariki ntarengwa',
      requests: 'Ibyo usabwe n’ibisubizo',
      promotions: 'Amakuru mashya na poromosiyo',
    },
    explanation:
      'Iyo uhagaritse ubwishyu, ubusabe cyangwa inguzanyo, amakuru yabyo akomeza kujya ku rutonde rw’amamenyesha, nta ntabaza cyangwa SMS. Ubutumwa bw’umutekano na tokeni z’umuriro biza buri gihe kuri SMS.',
    failed: 'Ntitwashoboye kubika ibyo wahisemo. Ongera ugerageze.',
  },
};
