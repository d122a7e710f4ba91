import { badges } from './badges';
import { bulk } from './bulk';
import { common } from './common';
import { reports } from './reports';
import { scoutDetail } from './scoutDetail';
import { scouts } from './scouts';
import { settings } from './settings';
import { troop } from './troop';

export const en = { badges, bulk, common, reports, scoutDetail, scouts, settings, troop };
