import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Site } from '@/api/types';
import { FavouriteButton } from '@/components/buttons/FavouriteButton';
import { SiteImage } from '@/components/previews/SiteImage';
import { useServices } from '@/context/ServicesContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useIsOffline } from '@/hooks/useLaunchData';
import { prefetchSites } from '@/sync/prefetchSites';

import { ShareButton } from './ShareButton';
import { SiteFrame } from './SiteFrame';
import { SiteHeader } from './SiteHeader';
import { SiteTabs } from './SiteTabs';
import { useActivityChoice } from './useActivityChoice';

export function SiteScreen({ site }: { site: Site }): ReactElement {
  const { siteApi } = useServices();
  const isOffline = useIsOffline();
  const choice = useActivityChoice(site);
  const [isNowTabFocused, setIsNowTabFocused] = useState(true);
  // In a compact layout, the ratings of the Now tab can lie below the screen's edge.
  const showsVerdict = useIsCompactLayout() || !isNowTabFocused;

  // An opened site works offline afterwards, including the tabs that were never shown.
  useEffect(() => {
    if (!isOffline) void prefetchSites(siteApi, [site]);
  }, [siteApi, site, isOffline]);

  return (
    <SiteFrame
      banner={<SiteImage site={site} size="full" style={StyleSheet.absoluteFill} />}
      isBannerExpanded={isNowTabFocused}
      actions={
        <>
          <ShareButton site={site} />
          <FavouriteButton site={site} />
        </>
      }
    >
      <SiteHeader site={site} assessment={choice.assessment} showsVerdict={showsVerdict} />
      <SiteTabs
        site={site}
        choice={choice}
        onTabFocus={(name) => setIsNowTabFocused(name === 'Now')}
      />
    </SiteFrame>
  );
}
