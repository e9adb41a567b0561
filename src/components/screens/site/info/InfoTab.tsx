import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert, Site } from '@/api/types';
import { AlertCard } from '@/components/alerts/AlertCard';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { listActiveAlerts, listUpcomingAlerts } from '@/domain/alerts';
import { listSiteAlerts } from '@/domain/assessment';
import { areAlertsCurrent } from '@/domain/rating';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';

import { PhotoGallery } from './PhotoGallery';
import { TabPage } from '../TabPage';

export function InfoTab({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const alerts = listSiteAlerts(site, useConditionsIndex());
  const activeAlerts = listActiveAlerts(alerts, now);

  // Alerts come first, because their summaries on the Now tab link to this tab.
  return (
    <TabPage>
      <AlertSection title={t('site.info.activeAlerts')} alerts={activeAlerts} />
      <AlertSection title={t('alerts.upcoming')} alerts={listUpcomingAlerts(alerts, now)} />
      <SectionHeading>{t(`site.info.about.${site.kind}`)}</SectionHeading>
      {site.photos.length > 0 && <PhotoGallery key={site.photos.join()} urls={site.photos} />}
      <AppText secondary={site.description === ''}>
        {site.description || t('site.info.noDescription')}
      </AppText>
      {activeAlerts.length === 0 && <NoAlertsCard />}
    </TabPage>
  );
}

function AlertSection({ title, alerts }: { title: string; alerts: Alert[] }): ReactElement | null {
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
    </>
  );
}

/** A missing or outdated list of alerts is never presented as an empty one. */
function NoAlertsCard(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { alertsConfirmedAt } = useConditionsIndex();
  const isCurrent = areAlertsCurrent({ alertsConfirmedAt, now: useNow() });

  if (!isCurrent && !isOffline) {
    return (
      <Skeleton>
        <SkeletonBlock height={96} />
      </Skeleton>
    );
  }
  return (
    <Card>
      <IconParagraph
        icon={isCurrent ? 'bell-outline' : 'cloud-off-outline'}
        title={t(isCurrent ? 'alerts.emptyAll.title' : 'alerts.loadFailed.title')}
        body={t(isCurrent ? 'site.info.noAlertsMessage' : 'alerts.loadFailed.message')}
      />
    </Card>
  );
}
