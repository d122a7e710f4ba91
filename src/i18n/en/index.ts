import { activities } from './activities';
import { badges } from './badges';
import { bulk } from './bulk';
import { common } from './common';
import { eligibility } from './eligibility';
import { help } from './help';
import { imports } from './imports';
import { planning } from './planning';
import { reports } from './reports';
import { scoutDetail } from './scoutDetail';
import { scouts } from './scouts';
import { settings } from './settings';
import { sharing } from './sharing';
import { transfer } from './transfer';
import { troop } from './troop';

export const en = {
  activities,
  badges,
  bulk,
  common,
  eligibility,
  help,
  imports,
  planning,
  reports,
  scoutDetail,
  scouts,
  settings,
  sharing,
  transfer,
  troop,
};
