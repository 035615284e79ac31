import { createTransaction } from '../../../../dev/testing/createTransaction';
import { i18n } from '../../../i18n';
import { getRowLabels } from './rowLabels';

test('a cash-out names the agent instead of the agent’s code', () => {
  const cashOut = createTransaction({
    type: 'cashout',
    counterparty: '200001',
    counterpartyName: 'Remera Kiosk',
  });

  expect(getRowLabels(cashOut, i18n.getFixedT('en'))).toEqual({
    title: 'Remera Kiosk',
    detail: 'Cash out',
  });
});
