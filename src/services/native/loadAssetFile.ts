import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled asset as a readable file. A release build uses no network for it. */
export async function loadAssetFile(moduleId: number): Promise<File> {
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri after its download`);
  return new File(localUri);
}
