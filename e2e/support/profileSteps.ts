import { readFile } from 'node:fs/promises';
import { DEMO_PASSWORD } from '../../dev/demoLogin';
import type { AppDriver } from './AppDriver';
import { chooseFile, type TestFile } from './importSteps';

export async function openSettings(app: AppDriver): Promise<void> {
  await app.getButton(app.t('navigation.settings')).click();
}

/** Presses the row whose label starts with `title`. */
export async function pressRow(app: AppDriver, title: string): Promise<void> {
  await app.getButton(new RegExp(`^${title}`)).click();
}

export async function toggleSetting(app: AppDriver, title: string): Promise<void> {
  await app.page.getByRole('switch', { name: new RegExp(`^${title}`) }).click();
}

export async function goBack(app: AppDriver): Promise<void> {
  await app.getButton(app.t('common.back')).click();
}

/** From Settings, and back to it. */
export async function exportBackup(app: AppDriver): Promise<TestFile> {
  await pressRow(app, app.t('backup.title'));
  await app.submitPassword(DEMO_PASSWORD);
  const file = await saveBackup(app);
  await app.getButton(app.t('common.done')).click();
  return file;
}

export async function saveBackup(app: AppDriver): Promise<TestFile> {
  const pendingDownload = app.page.waitForEvent('download');
  await app.getButton(app.t('backup.ready.save')).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function pickBackup(app: AppDriver, file: TestFile): Promise<void> {
  const labels = [app.t('backup.restore.file.choose'), app.t('backup.restore.chooseAnother')];
  await chooseFile(app, new RegExp(`(${labels.join('|')})$`), file);
}

export async function submitBackupPassword(app: AppDriver, password: string): Promise<void> {
  await app.getField(app.t('backup.restore.password')).fill(password);
  await app.getButton(app.t('backup.restore.open')).click();
}

/** In the open deletion sheet. */
export async function confirmProfileDeletion(app: AppDriver, name: string): Promise<void> {
  await app.getField(app.t('profiles.delete.typeName', { name })).fill(name);
  await app.submitPassword(DEMO_PASSWORD);
}

export async function advanceClock(app: AppDriver, seconds: number): Promise<void> {
  const now = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(now + seconds * 1000);
}

/** react-native-web derives AppState from the visibility of the page. */
export async function stayInBackground(app: AppDriver, seconds: number): Promise<void> {
  await setVisibility(app, 'hidden');
  await advanceClock(app, seconds);
  await setVisibility(app, 'visible');
}

async function setVisibility(app: AppDriver, state: DocumentVisibilityState): Promise<void> {
  await app.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
