import type { Translation } from '../../types';
import type { documents as english } from '../en/documents';

export const documents: Translation<typeof english> = {
  pageNumber: 'Urupapuro {{pageNumber}} kuri {{pageCount}}',
  status: 'Uko bihagaze',
  details: 'Ibisobanuro',
  fileFailed:
    'Telefoni yawe ntiyashoboye gutegura iyi dosiye. Siba ibitari ngombwa wongere ugerageze.',
  receipt: {
    fileName: 'inyemezabwishyu',
    save: 'Bika',
    open: 'Fungura',
    share: 'Sangiza',
    saved: 'Inyemezabwishyu yabitswe kuri iyi telefoni.',
    listTitle: 'Inyemezabwishyu zabitswe',
    listHint:
      'Kanda inyemezabwishyu ufungure PDF yayo, n’iyo nta interineti. Iyo usohotse muri konti, zisibwa kuri iyi telefoni.',
    units: 'Umuriro waguzwe',
  },
  loan: {
    fileName: 'inguzanyo',
    title: 'Ibigenga inguzanyo',
    borrower: 'Ugurizwa',
    dueDate: 'Itariki ntarengwa',
    principal: 'Umwenda fatizo',
    interest: 'Inyungu',
    amount: 'Icyiciro',
    noSchedule:
      'Amatariki yo kwishyura agenwa inguzanyo igeze mu ikofi yawe. Iya mbere iba nyuma y’ukwezi kumwe.',
  },
  statement: {
    fileName: 'raporo',
    title: 'Raporo ya konti',
    limit: 'Raporo imwe igeza ku mezi\u00a0{{maxMonths}}.',
    format: 'Ubwoko bwa dosiye',
    formatHints: {
      pdf: 'Yo gusoma, gucapa cyangwa kwereka banki.',
      csv: 'Yo gufungura muri porogaramu y’imbonerahamwe.',
    },
    submit: 'Saba raporo',
    downloading: 'Irimo kumanurwa: {{percent}}%',
    building: 'PDF irimo gutegurwa: {{percent}}%',
    issued: 'Yatanzwe',
    openingBalance: 'Asigaye mu ntangiriro',
    totalIn: 'Ayinjiye',
    totalOut: 'Ayasohotse',
    closingBalance: 'Asigaye ku musozo',
    balance: 'Asigaye',
    provisional: 'By’agateganyo',
    explanation:
      'Amafaranga ari muri RWF, amasaha ni aya Kigali. Ayasohotse arimo ikiguzi. Ubwishyu bwanze n’ayabikijwe agitegereje ntibihindura asigaye. Ibikorwa bigitegereje ni iby’agateganyo.',
    empty: 'Nta gikorwa cyabaye muri iki gihe.',
  },
};
