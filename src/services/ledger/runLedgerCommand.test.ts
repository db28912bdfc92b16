import {
  createTestLedger,
  dumpTables,
  getBalance,
  postEntry,
} from '../../../test/createTestLedger';
import { deleteEntries } from '../entries/entries';
import { lockFiscalYear } from '../yearLock/yearLock';
import { redoLastStep, runLedgerCommand, undoLastStep } from './runLedgerCommand';

it('restores every table when a step is undone', async () => {
  const ledger = await createTestLedger();
  const initialTables = await dumpTables(ledger);
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 4250);

  await undoLastStep(ledger);

  expect(await dumpTables(ledger)).toEqual(initialTables);
});

it('restores every table when a step is redone', async () => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 4250);
  const finalTables = await dumpTables(ledger);
  await undoLastStep(ledger);

  await redoLastStep(ledger);

  expect(await dumpTables(ledger)).toEqual(finalTables);
});

it('undoes a deletion', async () => {
  const ledger = await createTestLedger();
  const entry = await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 4250);
  await deleteEntries(ledger, [entry.id]);

  await undoLastStep(ledger);

  expect(await getBalance(ledger, 'groceries')).toBe(4250);
});

it('undoes two steps for two concurrent requests', async () => {
  const ledger = await createTestLedger();
  for (const cents of [1, 10, 100])
    await postEntry(ledger, '2026-03-01', 'rent', 'checking', cents);

  await Promise.all([undoLastStep(ledger), undoLastStep(ledger)]);

  expect(await getBalance(ledger, 'rent')).toBe(1);
});

it('clears the redo stack on a new command', async () => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 100);
  await undoLastStep(ledger);

  await postEntry(ledger, '2026-03-02', 'groceries', 'checking', 200);

  expect(ledger.history.getState().redoSteps).toEqual([]);
});

it('keeps the last 100 steps', async () => {
  const ledger = await createTestLedger();
  for (let index = 0; index < 102; index += 1) {
    await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 1);
  }

  for (let index = 0; index < 102; index += 1) await undoLastStep(ledger);

  expect(await getBalance(ledger, 'groceries')).toBe(2);
});

it('records no step for a command that changes nothing', async () => {
  const ledger = await createTestLedger();

  await runLedgerCommand(ledger, { action: 'updateEntry' }, async () => {});

  expect(ledger.history.getState().undoSteps).toEqual([]);
});

it('rolls back a command that leaves an entry unbalanced', async () => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2026-03-01', 'groceries', 'checking', 4250);
  const initialTables = await dumpTables(ledger);

  const command = runLedgerCommand(ledger, { action: 'updateEntry' }, (db) =>
    db.run('UPDATE entry_line SET debit_cents = 1 WHERE debit_cents > 0'),
  );

  await expect(command).rejects.toThrow('unbalanced');
  expect(await dumpTables(ledger)).toEqual(initialTables);
});

it('rejects a line on an account that does not exist', async () => {
  const ledger = await createTestLedger();

  await expect(postEntry(ledger, '2026-03-01', 9999, 'checking', 1)).rejects.toThrow('FOREIGN KEY');
});

it('reports a write to a locked year as yearLocked', async () => {
  const ledger = await createTestLedger();
  await postEntry(ledger, '2025-03-01', 'groceries', 'checking', 100);
  await lockFiscalYear(ledger, 2025);

  const command = postEntry(ledger, '2019-12-31', 'groceries', 'checking', 100);

  await expect(command).rejects.toMatchObject({ code: 'yearLocked' });
});
