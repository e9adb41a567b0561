import { buildSiteLink, SIGN_IN_LINK } from '@/app/deepLinks';
import type { AlertAnnouncement } from '@/domain/alertWatch';
import type { SiteAssessment } from '@/domain/assessment';
import { i18n } from '@/locales/i18n';
import type { LocalNotification } from '@/services/notifications';
import { launchStores } from '@/stores/launchStores';
import { getFormatters } from '@/utils/formatters';

export function buildAlertNotification(
  { alert, siteIds }: AlertAnnouncement,
  now: number,
): LocalNotification {
  const { formatAlertValidity } = getFormatters(i18n.language);
  const sites = launchStores.sites.getState().items;
  const siteNames = siteIds.flatMap((id) => sites.find((site) => site.id === id)?.name ?? []);
  return {
    id: `alert.${alert.id}`,
    title: i18n.t('notifications.alertTitle', {
      type: i18n.t(`alerts.type.${alert.type}`),
      title: alert.title,
    }),
    body: `${siteNames.join(' · ')}\n${formatAlertValidity(alert, now)}`,
    link: buildSiteLink(siteIds[0]),
    channel: buildChannel('alerts'),
  };
}

export function buildGoodNotificationId(siteId: string): string {
  return `practicable.${siteId}`;
}

export function buildGoodNotification({
  site,
  activity,
  reading,
}: SiteAssessment): LocalNotification {
  const { formatQuantity, formatTime } = getFormatters(i18n.language);
  const readingText =
    reading &&
    i18n.t('notifications.reading', {
      quantity: formatQuantity(reading.value, reading.measure),
      time: formatTime(Date.parse(reading.observedAt)),
    });
  return {
    id: buildGoodNotificationId(site.id),
    title: site.name,
    body: i18n.t('notifications.goodBody', {
      activity: i18n.t(`conditions.activity.${activity}`),
      reading: readingText,
    }),
    link: buildSiteLink(site.id),
    channel: buildChannel('practicable'),
  };
}

export function buildSignedOutNotification(): LocalNotification {
  return {
    id: 'signedOut',
    title: i18n.t('notifications.signedOutTitle'),
    body: i18n.t('notifications.signedOutBody'),
    link: SIGN_IN_LINK,
    channel: buildChannel('alerts'),
  };
}

function buildChannel(id: LocalNotification['channel']['id']): LocalNotification['channel'] {
  return { id, name: i18n.t(`notifications.${id}.title`) };
}
