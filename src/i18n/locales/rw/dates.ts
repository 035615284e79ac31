import type { Translation } from '../../types';
import type { dates as english } from '../en/dates';

export const dates: Translation<typeof english> = {
  today: 'Uyu munsi',
  yesterday: 'Ejo hashize',
  months: [
    'Mutarama',
    'Gashyantare',
    'Werurwe',
    'Mata',
    'Gicurasi',
    'Kamena',
    'Nyakanga',
    'Kanama',
    'Nzeri',
    'Ukwakira',
    'Ugushyingo',
    'Ukuboza',
  ],
  shortMonths: [
    'Mut.',
    'Gas.',
    'Wer.',
    'Mata',
    'Gic.',
    'Kam.',
    'Nya.',
    'Kan.',
    'Nze.',
    'Ukw.',
    'Ugu.',
    'Uku.',
  ],
  weekdays: [
    'Ku cyumweru',
    'Kuwa mbere',
    'Kuwa kabiri',
    'Kuwa gatatu',
    'Kuwa kane',
    'Kuwa gatanu',
    'Kuwa gatandatu',
  ],
};
