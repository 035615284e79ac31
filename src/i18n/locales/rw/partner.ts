import type { Translation } from '../../types';
import type { partner as english } from '../en/partner';

export const partner: Translation<typeof english> = {
  title: 'Umuterankunga',
  subtitle: 'Inguzanyo utera inkunga n’inyungu',
  emptyTitle: 'Nta nguzanyo uratera inkunga',
  emptyMessage:
    'Inguzanyo zemewe muri gahunda yawe zizagaragara hano, hamwe n’inyungu zazo.',
  outstanding: 'Ideni risigaye',
  disbursed: 'Hatanzwe {{amount}} yose hamwe',
  loanCount: 'Zose',
  activeLoanCount: 'Izishyurwa',
  lateLoanCount: 'Izakerewe',
  fees: 'Inyungu n’ikiguzi',
  earned: 'Ayo wungutse',
  paidOut: 'Ayageze mu ikofi',
  nextPayout: 'Azaza ku wa {{date}}',
  paid: 'Ayo wishyuriye abandi',
  feesByMonth: 'Uko buri kwezi byagenze',
  earlierMonths: 'Erekana amezi yabanje',
  sponsoredLoans: 'Inguzanyo utera inkunga',
  payoutTitle: 'Inyungu z’umuterankunga zakiriwe',
  showMore: 'Erekana izindi',
};
