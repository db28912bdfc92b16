import type { AppDriver } from './AppDriver';

export interface TestFile {
  name: string;
  content: string | Buffer;
}

/** Opens the Import screen from the journal. */
export async function openImport(app: AppDriver): Promise<void> {
  await app.openTab('Journal');
  await app.getButton(/^Import(er)?\b/).click();
  await app.getButton(app.t('imports.file.choose')).waitFor();
}

/** Presses the button that opens the file chooser, and gives it the file. */
export async function chooseFile(
  app: AppDriver,
  buttonName: RegExp,
  { name, content }: TestFile,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonName).click();
  const buffer = Buffer.from(content);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function pickFile(app: AppDriver, file: TestFile): Promise<void> {
  const labels = [app.t('imports.file.choose'), app.t('imports.file.chooseAnother')];
  await chooseFile(app, new RegExp(`^(${labels.join('|')})$`), file);
}

export async function chooseImportAccount(
  app: AppDriver,
  accountName: string,
  statementIndex = 0,
): Promise<void> {
  const name = new RegExp(`^${app.t('imports.accounts.label')}`);
  await app.page.getByRole('button', { name }).nth(statementIndex).click();
  await app.chooseAccount(accountName);
}

/** From the Import screen to the columns of a CSV file, or to the review of an OFX file. */
export async function submitFile(
  app: AppDriver,
  file: TestFile,
  accountName: string,
): Promise<void> {
  await pickFile(app, file);
  await chooseImportAccount(app, accountName);
  await app.getButton(app.t('common.continue')).click();
}

export async function confirmImport(app: AppDriver): Promise<void> {
  await app.getButton(/^(Import|Importer|Link|Rapprocher) \d/).click();
}

/**
 * From any tab, imports a file that raises no question, with the default choices. Ends on Classify,
 * or on the journal when every row was linked to an entry.
 */
export async function importFile(
  app: AppDriver,
  file: TestFile,
  accountName: string,
): Promise<void> {
  await openImport(app);
  await submitFile(app, file, accountName);
  if (file.name.endsWith('.csv')) await app.getButton(app.t('imports.columns.review')).click();
  await confirmImport(app);
  await app.getText(app.t('imports.steps.columns')).waitFor({ state: 'detached' });
}
