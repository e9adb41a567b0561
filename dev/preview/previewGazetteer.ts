import type { GazetteerService } from '@/services/gazetteer';

import { fetchAsset } from './fetchAsset';

export const previewGazetteer: GazetteerService = {
  async readText() {
    const response = await fetchAsset(require('@assets/basemap/gazetteer.tsv'));
    return response.text();
  },
};
