import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAssetText(module: number): Promise<string> {
  // In a release build this "download" is a copy out of the installed app.
  const asset = await Asset.fromModule(module).downloadAsync();
  return new File(asset.localUri ?? asset.uri).text();
}
