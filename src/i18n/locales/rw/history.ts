import type { Translation } from '../../types';
import type { history as english } from '../en/history';

export const history: Translation<typeof english> = {
  emptyTitle: 'Nta bikorwa biraba',
  emptyMessage: 'Bitsa amafaranga utangire kwishyura.',
  showMore: 'Erekana ibikorwa byabanje',
  types: {
    topup: 'Kubitsa',
    loan_disbursement: 'Inguzanyo yakiriwe',
    loan_repayment: 'Kwishyura inguzanyo',
    partner_fee: 'Ikiguzi cy’umuterankunga',
    transfer: 'Kohereza',
    request_pay: 'Ubusabe',
    closing_transfer: 'Kohereza asigaye',
    airtime: 'Amayinite',
    bundle: 'Ipaki',
    tax: 'Umusoro',
    electricity: 'Umuriro',
    merchant: 'Kwishyura umucuruzi',
    reversal: 'Isubizwa',
    cashout: 'Kubikuza',
  },
};
