import { addGroup, addSplitExpense, payTransfer, readGroup } from '../../tests/support/groupBuilders';
import { createTestSession } from '../../tests/support/testSession';
import { formatSettlement } from './formatSettlement';

it("lists open transfers, paid transfers and each participant's totals", async () => {
  const { session } = await createTestSession();
  const group = await addGroup(session, ['A', '{{to}}', 'C']);
  await addSplitExpense(session, group, { amount: 45, payer: 'A', sharedBy: ['Me', 'A', '{{to}}'] });
  await payTransfer(session, group, 'Me', 'A');

  expect(formatSettlement(await readGroup(session, group), 'en', 'USD').split('\n')).toEqual([
    'Trip: $45.00 spent',
    '',
    'Still to pay:',
    '• {{to}} → A: $15.00',
    '',
    'Already paid:',
    '• Me → A: $15.00',
    '',
    'Per person:',
    '• Me: paid $0.00, share $15.00',
    '• A: paid $45.00, share $15.00',
    '• {{to}}: paid $0.00, share $15.00',
  ]);
});
