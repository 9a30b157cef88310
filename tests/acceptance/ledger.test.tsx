import { fireEvent, screen, within } from '@testing-library/react-native';

import { insertCategory } from '../../db/queries/categories';
import { createAmount } from '../../domain/money';
import { addTransaction, createDailyCapSettings } from '../support/builders';
import { pressButton } from '../support/pressButton';
import { openTab, renderSignedInApp } from '../support/renderApp';

/** An entry's label is "<note>, <signed amount>, …". */
function listEntryNotes() {
  const rows = screen.queryAllByRole('button', { name: /^[^,]+, [−+]\$/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0].toLowerCase());
}

async function findAllowanceText(text) {
  return within(await screen.findByTestId('allowance-card')).findByText(text);
}

it('check 9: excluding an expense raises the allowance and keeps it in the report totals', async () => {
  await renderSignedInApp({
    now: '2027-04-02T12:00:00+03:00',
    settings: { ...createDailyCapSettings(50), startDate: '2027-04-01' },
    seed: (session) => addTransaction(session, { amount: createAmount(200), note: 'Hotel', localDate: '2027-04-01' }),
  });
  expect(await findAllowanceText('$44.83')).toBeOnTheScreen();

  await openTab('Activity');
  await pressButton(/^Hotel,/);
  fireEvent.press(await screen.findByRole('switch', { name: 'Leave out of my budget' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await openTab('Home');
  expect(await findAllowanceText('$51.72')).toBeOnTheScreen();
  await openTab('Reports');
  expect(await screen.findByLabelText('Expenses, $200')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net, −$200')).toBeOnTheScreen();
  expect(screen.getByText('Not in budget')).toBeOnTheScreen();
});

it('check 10: searching "coffee" lists only matching notes and categories', async () => {
  await renderSignedInApp({
    async seed(session) {
      await session.database.write((executor) =>
        insertCategory(executor, {
          id: 'custom',
          name: 'Coffee shops',
          kind: 'expense',
          icon: 'cafe',
          color: '#EA580C',
          sortOrder: 9,
        })
      );
      await addTransaction(session, { note: 'Iced COFFEE', categoryId: 'dining' });
      await addTransaction(session, { note: 'Croissant', categoryId: 'custom' });
      await addTransaction(session, { note: 'Taxi', categoryId: 'transport' });
      await addTransaction(session, { note: 'Coffee last month', localDate: '2027-03-31' });
    },
  });
  await openTab('Activity');

  fireEvent.changeText(await screen.findByLabelText('Search April'), 'coffee');

  await screen.findByText('2 entries');
  expect(listEntryNotes()).toEqual(['croissant', 'iced coffee']);
});

it('check 11: pressing day 5 shows its entries and its totals', async () => {
  await renderSignedInApp({
    now: '2027-04-10T12:00:00+03:00',
    async seed(session) {
      await addTransaction(session, { note: 'Lunch', amount: createAmount(12.5), localDate: '2027-04-05' });
      await addTransaction(session, { note: 'Taxi', amount: createAmount(8), localDate: '2027-04-05' });
      await addTransaction(session, {
        note: 'Invoice',
        amount: createAmount(300),
        localDate: '2027-04-05',
        type: 'income',
      });
      await addTransaction(session, { note: 'Cinema', localDate: '2027-04-06' });
    },
  });
  await openTab('Activity');

  fireEvent.press(await screen.findByRole('tab', { name: 'Calendar' }));
  await pressButton(/^Monday, 5 April/);

  expect(await screen.findByLabelText('Money in, +$300.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Money out, −$20.50')).toBeOnTheScreen();
  expect(listEntryNotes()).toEqual(['invoice', 'taxi', 'lunch']);
});
