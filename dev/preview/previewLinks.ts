import type { LinkService } from '@/services/links';

/** Returns the link in the address's fragment and removes it, so that a reload skips it. */
function takeLinkFromFragment(): string | null {
  const link = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);
  return link || null;
}

/** A browser cannot receive `limni://` links, so the preview reads them from `#limni://…`. */
export const previewLinks: LinkService = {
  getInitialUrl: async () => takeLinkFromFragment(),
  subscribe(listener) {
    function handleHashChange(): void {
      const link = takeLinkFromFragment();
      if (link !== null) listener(link);
    }
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone, this opens the system settings.');
  },
};
