import { CommonActions, type NavigationAction } from '@react-navigation/native';

const SITE_LINK_PATTERN = /^limni:\/\/sites\/([\w-]+)\/?$/;

export function buildSiteLink(siteId: string): string {
  return `limni://sites/${siteId}`;
}

/** Returns the action that opens `url`, or null if it is not one of Limni's links. */
export function parseDeepLink(url: string): NavigationAction | null {
  const siteId = SITE_LINK_PATTERN.exec(url)?.[1];
  if (siteId) return CommonActions.navigate('Site', { siteId });
  return null;
}
