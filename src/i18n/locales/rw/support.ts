import type { Translation } from '../../types';
import type { support as english } from '../en/support';

export const support: Translation<typeof english> = {
  title: 'Kutwandikira',
  action: 'Twandikire',
  section: 'Amamenyesha n’ubufasha',
  listTitle: 'Ubutumwa bwawe',
  empty: 'Twandikire, igisubizo kizagaragara hano.',
  write: 'Andika ubutumwa',
  getHelp: 'Saba ubufasha kuri ubu bwishyu',
  payment: 'Ubwishyu',
  paymentSubject: 'Ubwishyu {{reference}}',
  openReceipt: 'Reba ubwishyu',
  thread: 'Ikiganiro',
  number: 'Nimero {{number}}',
  reply: 'Igisubizo cyawe',
  authors: {
    customer: 'Wowe',
    support: 'Ubufasha bwa Agaseke',
  },
  statuses: {
    open: 'Bitegereje',
    answered: 'Byasubijwe',
    closed: 'Byarangiye',
  },
  statusNotes: {
    open: 'Twakiriye ubutumwa bwawe. Tuzakumenyesha nidusubiza.',
    closed: 'Iki kiganiro cyarangiye. Nusubiza kirongera gifunguke.',
  },
  form: {
    title: 'Ubutumwa bushya',
    subject: 'Ingingo',
    body: 'Ubutumwa',
    bodyPlaceholder: 'Tubwire uko byagenze. Ntuzigere wandika PIN yawe.',
    send: 'Ohereza ubutumwa',
    missing: {
      subject: 'Andika ingingo.',
      body: 'Andika ubutumwa bwawe.',
    },
  },
  attachments: {
    add: 'Omekaho dosiye',
    remove: 'Kuraho {{name}}',
    hint: 'Amafoto cyangwa PDF bitarenze {{maxCount}}, buri kimwe kitarenze MB\u00a0{{maxMegabytes}}.',
    discardWarning: 'Ibyo wanditse birabikwa, ariko uzongera komekaho dosiye.',
    pickerFailed: 'Ntitwashoboye gufungura iyo dosiye. Hitamo indi.',
  },
};
