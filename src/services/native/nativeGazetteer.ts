import gazetteerAsset from '@assets/basemap/gazetteer.tsv';

import type { GazetteerService } from '../gazetteer';
import { loadAssetFile } from './loadAssetFile';

export const nativeGazetteer: GazetteerService = {
  async readText() {
    const file = await loadAssetFile(gazetteerAsset);
    return file.text();
  },
};
