import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Landscape } from '@/components/illustrations/Landscape';
import { EmptyState } from '@/components/states/EmptyState';
import { LoadFailedState } from '@/components/states/LoadFailedState';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useConnectionStore } from '@/stores/connectionStore';
import { refreshLaunchData } from '@/sync/refreshLaunchData';

import { SiteFrame } from './SiteFrame';

/** For an id that is not in the cached list. The site may be new, so the list is refreshed. */
export function MissingSiteScreen(): ReactElement {
  const { launchApi } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(true);

  useEffect(() => {
    void refreshLaunchData(launchApi).then(() => setIsRefreshing(false));
  }, [launchApi]);

  return (
    <SiteFrame banner={<Landscape kind="river" />}>
      <ScrollView contentContainerStyle={styles.content}>
        {isRefreshing ? <SitePlaceholder /> : <MissingSiteMessage />}
      </ScrollView>
    </SiteFrame>
  );
}

function SitePlaceholder(): ReactElement {
  return (
    <Skeleton style={styles.placeholder}>
      <SkeletonBlock height={28} width="75%" />
      <SkeletonBlock height={16} width="35%" />
      <SkeletonBlock height={64} />
      <SkeletonBlock height={96} />
      <SkeletonBlock height={96} />
    </Skeleton>
  );
}

function MissingSiteMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFailed = useConnectionStore(({ failedResources }) => failedResources.includes('sites'));

  if (hasFailed) {
    return <LoadFailedState title={t('site.loadFailed')} message={t('site.connectToRetry')} />;
  }
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('site.notFound.title')}
      message={t('site.notFound.message')}
    >
      <Button
        label={t('site.notFound.action')}
        icon="map-outline"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }))}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  placeholder: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
});
