import type { Translation } from '../../types';
import type { requests as english } from '../en/requests';

export const requests: Translation<typeof english> = {
  title: 'Ubusabe',
  roles: {
    payer: 'Ubwakiriwe',
    requester: 'Ubwoherejwe',
  },
  pendingCount_one: 'Ubusabe {{count}} bwo kwemeza',
  pendingCount_other: 'Ubusabe {{count}} bwo kwemeza',
  empty: {
    payer:
      'Nta wagusabye amafaranga. Ubusabe bw’abantu n’ubw’abacuruzi bugaragara hano.',
    requester: 'Nta muntu urasaba amafaranga.',
  },
  merchant: 'Umucuruzi',
  status: {
    pending: 'Butegereje',
    approved: 'Bwishyuwe',
    declined: 'Bwanzwe',
    cancelled: 'Bwahagaritswe',
    expired: 'Igihe cyarangiye',
  },
  expiresAt: 'Burarangira ku wa {{date}}',
  expiredAt: 'Igihe cyarangiye ku wa {{date}}',
  createdAt: 'Bwasabwe ku wa {{date}}',
  approve: 'Emeza',
  decline: 'Anga',
  declineTitle: 'Kuki wanze ubu busabe?',
  declineHint: '{{name}} arabona igisubizo cyawe.',
  declineAnswer: 'Igisubizo: {{reason}}',
  declineReasons: {
    unknown_requester: 'Sinzi uwo ari we',
    wrong_amount: 'Umubare w’amafaranga si wo',
    already_paid: 'Namaze kwishyura',
    cannot_pay_now: 'Sinshobora kwishyura ubu',
    not_owed: 'Nta deni mfite',
  },
  cancel: 'Hagarika ubusabe',
  create: {
    title: 'Gusaba amafaranga',
    action: 'Saba amafaranga',
    phoneHint:
      'Umuntu wese ufite ikofi ya Agaseke. Afite iminsi\u00a03 yo gusubiza.',
    reason: 'Impamvu',
    reasonPlaceholder: 'Ifunguro, ubukode, urugendo…',
    submit: 'Ohereza ubusabe',
    sent: 'Ubusabe bwoherejwe kuri {{name}}. Tuzakumenyesha nasubiza.',
  },
};
