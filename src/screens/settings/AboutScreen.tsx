import { CATALOGUE_DATE } from '@/catalogue';
import { BrandedBody } from '@/components/layout/BrandedBody';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { formatDate } from '@/formatting/dates';
import { t } from '@/i18n';
import appConfig from '../../../app.json';

export function AboutScreen() {
  return (
    <Screen title={t('help.about.title')}>
      <BrandedBody>
        <Panel>
          <ListRow title={t('help.about.version', { version: appConfig.expo.version })} />
          <ListRow
            title={t('help.about.catalogueTitle', { date: formatDate(CATALOGUE_DATE) })}
            detail={t('help.about.catalogueBody')}
          />
          <ListRow
            title={t('help.about.independenceTitle')}
            detail={t('help.about.independenceBody')}
          />
        </Panel>
      </BrandedBody>
    </Screen>
  );
}
