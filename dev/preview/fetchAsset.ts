import { Asset } from 'expo-asset';

export async function fetchAsset(moduleId: number): Promise<Response> {
  const { uri } = Asset.fromModule(moduleId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return response;
}
