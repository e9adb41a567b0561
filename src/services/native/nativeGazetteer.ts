import type { GazetteerService } from '../gazetteer';
import { loadAssetFile } from './loadAssetFile';

export const nativeGazetteer: GazetteerService = {
  async readText() {
    const file = await loadAssetFile(require('@assets/basemap/gazetteer.tsv'));
    return file.text();
  },
};
