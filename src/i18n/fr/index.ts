import { accounts } from './accounts';
import { assets } from './assets';
import { backup } from './backup';
import { budget } from './budget';
import { classify } from './classify';
import { common } from './common';
import { components } from './components';
import { dashboard } from './dashboard';
import { dataExport } from './dataExport';
import { entryEditor } from './entryEditor';
import { errors } from './errors';
import { forecast } from './forecast';
import { imports } from './imports';
import { journal } from './journal';
import { loans } from './loans';
import { navigation } from './navigation';
import { profiles } from './profiles';
import { reports } from './reports';
import { settings } from './settings';
import { tour } from './tour';
import { undo } from './undo';

export const fr = {
  accounts,
  assets,
  backup,
  budget,
  classify,
  common,
  components,
  dashboard,
  dataExport,
  entryEditor,
  errors,
  forecast,
  imports,
  journal,
  loans,
  navigation,
  profiles,
  reports,
  settings,
  tour,
  undo,
};
