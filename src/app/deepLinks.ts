import { CommonActions, type NavigationAction } from '@react-navigation/native';

import { extractSignInCode } from '@/domain/signInLink';

export const SIGN_IN_LINK = 'limni://sign-in';
const SITE_LINK_PATTERN = /^limni:\/\/sites\/([\w-]+)\/?$/;

export function buildSiteLink(siteId: string): string {
  return `limni://sites/${siteId}`;
}

/** Returns the action that opens `url`, or null if it is not one of Limni's links. */
export function parseDeepLink(url: string): NavigationAction | null {
  const siteId = SITE_LINK_PATTERN.exec(url)?.[1];
  // Without `screen`, a site that is already open would pass its current tab on to this one.
  if (siteId) return CommonActions.navigate('Site', { siteId, screen: 'Now' });
  if (url.startsWith(SIGN_IN_LINK)) {
    const code = extractSignInCode(url);
    return code === null
      ? CommonActions.navigate('Tabs', { screen: 'Account' }, { pop: true })
      : CommonActions.navigate('VerifyLink', { code });
  }
  return null;
}
