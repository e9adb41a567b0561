import type { GazetteerService } from '@/services/gazetteer';
import gazetteerAsset from '@assets/basemap/gazetteer.tsv';

import { fetchAsset } from './fetchAsset';

export const previewGazetteer: GazetteerService = {
  async readText() {
    const response = await fetchAsset(gazetteerAsset);
    return response.text();
  },
};
