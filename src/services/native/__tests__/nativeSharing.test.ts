import { Platform, Share } from 'react-native';

import { nativeSharing } from '../nativeSharing';

const LINK = { title: 'Lac de Neuvic', url: 'https://limni.example.org/share/1' };

it('passes the link in the field that the platform shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeSharing.shareLink(LINK);

  const [content] = share.mock.lastCall;
  expect(Platform.OS === 'ios' ? content.url : content.message).toContain(LINK.url);
});
