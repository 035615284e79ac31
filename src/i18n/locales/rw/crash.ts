import type { Translation } from '../../types';
import type { crash as english } from '../en/crash';

export const crash: Translation<typeof english> = {
  title: 'Habaye ikibazo',
  message:
    'Agaseke ntiyashoboye kwerekana iyi paji. Amafaranga ari mu ikofi yawe aratekanye.',
  checkHistory:
    'Niba wari uri kwishyura, banza urebe mu bikorwa mbere yo kongera kwishyura.',
  unresolvedPayment:
    'Ubwishyu uheruka bushobora kuba bwakozwe. Ntiwongere kwishyura utarabugenzura.',
  restart: 'Ongera ufungure Agaseke',
  checkPayment: 'Genzura ubwishyu',
};
