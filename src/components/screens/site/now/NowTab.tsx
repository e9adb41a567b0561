import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Site } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { AppText } from '@/components/text/AppText';
import { usePalette } from '@/context/ThemeContext';
import { listSiteActivities } from '@/domain/activities';
import { listActiveAlerts, listUpcomingAlerts } from '@/domain/alerts';
import { listSiteAlerts, listSiteReadings } from '@/domain/assessment';
import { listWarnings } from '@/domain/warnings';
import { useConditionsIndex } from '@/hooks/useConditionsIndex';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';

import { ActivityCard } from './ActivityCard';
import { AlertLink } from './AlertLink';
import { LatestReadings } from '../LatestReadings';
import { Notice } from '../Notice';
import type { SiteTabNavigation } from '../siteTabParams';
import { TabPage } from '../TabPage';
import { useSiteLayout } from '../useSiteLayout';

export function NowTab({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation<SiteTabNavigation>();
  const { bannerExpansion } = useSiteLayout();
  const now = useNow();
  const index = useConditionsIndex();
  const activities = listSiteActivities(site, useLaunchItems('activities'));

  const readings = listSiteReadings(site, index);
  const alerts = listSiteAlerts(site, index);
  const [nextAlert] = listUpcomingAlerts(alerts, now);
  const warnings = listWarnings({ siteKind: site.kind, readings, alerts, now });

  return (
    <TabPage hiddenHeight={bannerExpansion}>
      {listActiveAlerts(alerts, now).map((alert) => (
        <AlertLink key={alert.id} alert={alert} />
      ))}
      {readings.length > 0 ? <LatestReadings readings={readings} /> : <NoReadingCard site={site} />}
      {warnings.some(({ kind }) => kind === 'RISING_FAST') && (
        <Notice
          icon="chevron-double-up"
          tone={palette.rating.CAUTION}
          title={t('conditions.risingFast')}
          message={t('site.now.risingFastMessage')}
        />
      )}
      {activities.map((activity) => (
        <ActivityCard key={activity} site={site} activity={activity} />
      ))}
      {nextAlert && <AlertLink alert={nextAlert} />}
      {/* The Webcam tab lies beyond the screen's edge on most phones. */}
      {site.webcamId !== null && (
        <Button
          variant="secondary"
          icon="webcam"
          label={t('site.now.openWebcam')}
          onPress={() => navigation.jumpTo('Webcam')}
        />
      )}
      <AppText variant="caption" secondary style={styles.caution}>
        {t('site.now.caution')}
      </AppText>
    </TabPage>
  );
}

function NoReadingCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const hasGauge = site.gaugeIds.length > 0;
  return (
    <Card>
      <IconParagraph
        icon="gauge-empty"
        title={t(hasGauge ? 'conditions.noReading' : 'site.noGauge.title')}
        body={t(hasGauge ? 'site.now.noReadingMessage' : 'site.noGauge.message')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ caution: { textAlign: 'center' } });
