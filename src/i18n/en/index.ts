import { activities } from './activities';
import { awards } from './awards';
import { badges } from './badges';
import { bulk } from './bulk';
import { common } from './common';
import { duplicates } from './duplicates';
import { eligibility } from './eligibility';
import { families } from './families';
import { help } from './help';
import { history } from './history';
import { imports } from './imports';
import { papers } from './papers';
import { planning } from './planning';
import { positions } from './positions';
import { recordCheck } from './recordCheck';
import { records } from './records';
import { reports } from './reports';
import { review } from './review';
import { scoutDetail } from './scoutDetail';
import { scouts } from './scouts';
import { settings } from './settings';
import { sharing } from './sharing';
import { transfer } from './transfer';
import { troop } from './troop';

export const en = {
  activities,
  awards,
  badges,
  bulk,
  common,
  duplicates,
  eligibility,
  families,
  help,
  history,
  imports,
  papers,
  planning,
  positions,
  recordCheck,
  records,
  reports,
  review,
  scoutDetail,
  scouts,
  settings,
  sharing,
  transfer,
  troop,
};
