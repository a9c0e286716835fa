import NativeShare from 'react-native-share';
import { share } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function getShareOptions(paths) {
  await share.shareFiles({ title: 'Quote', paths, mimeType: 'image/png' });
  return NativeShare.open.mock.lastCall[0];
}

it('passes one file as url', async () => {
  expect(await getShareOptions(['/cache/Quote 1.png'])).toMatchObject({
    url: 'file:///cache/Quote%201.png',
  });
});

it('passes several files as urls', async () => {
  expect(await getShareOptions(['/cache/1.png', '/cache/2.png'])).toMatchObject(
    { urls: ['file:///cache/1.png', 'file:///cache/2.png'] },
  );
});

it('turns off rejection on cancel', async () => {
  expect(await getShareOptions(['/cache/1.png'])).toMatchObject({
    failOnCancel: false,
  });
});
