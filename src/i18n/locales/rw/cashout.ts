import type { Translation } from '../../types';
import type { cashout as english } from '../en/cashout';

export const cashout: Translation<typeof english> = {
  agentHint: 'Baza umu-agent kode ye y’imibare\u00a06.',
  overview:
    'Urahabwa kode yo kubikuza kuri uyu mu-agent, imara iminota\u00a015. Nutayikoresha, amafaranga n’ikiguzi biragaruka.',
  unavailable: {
    title: 'Kubikuza ntibishoboka',
    message:
      'Nta mu-agent uri gukora ubu. Ushobora kohereza amafaranga kuri mobile money cyangwa muri banki.',
  },
  showCode: 'Erekana kode yanjye',
  codeTitle: 'Kode yo kubikuza',
  expiresIn: 'Isigaje {{time}}',
  instruction: 'Ha umu-agent iyi kode na nimero yawe, {{phone}}.',
  cashAmount: 'Ayo wakira',
  warning:
    'Tanga kode uri kumwe n’umu-agent gusa, si kuri telefoni cyangwa SMS. Ikiguzi cyishyuwe: nta kindi umuha.',
  expired: 'Igihe cya kode cyarangiye',
  expiredMessage:
    'Niba umu-agent atayikoresheje, amafaranga n’ikiguzi birasubira mu ikofi yawe.',
  retry: 'Saba indi kode',
  expiredTitle: 'Igihe cyo kubikuza cyarangiye',
  refundedTitle: 'Kubikuza byahagaritswe',
  cancel: {
    title: 'Uhagarike uku kubikuza?',
    message: 'Kode ntizongera gukora, kandi {{total}} arasubira mu ikofi yawe.',
    action: 'Hagarika kubikuza',
    keep: 'Gumana kode',
  },
};
