import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares text as the message, which both platforms read', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('https://areesh.test/p/1');

  expect(share).toHaveBeenCalledWith({ message: 'https://areesh.test/p/1' });
});

test('shares a JSON file with the latest content', async () => {
  await shareSheet.shareJsonFile('data.json', '{"version":1}');

  await shareSheet.shareJsonFile('data.json', '{}');

  const file = new File(Paths.cache, 'data.json');
  expect(await file.text()).toBe('{}');
  expect(Sharing.shareAsync).toHaveBeenLastCalledWith(file.uri, expect.anything());
});

test('deletes a shared file', async () => {
  await shareSheet.shareJsonFile('data.json', '{}');

  shareSheet.deleteSharedFile('data.json');

  expect(new File(Paths.cache, 'data.json').exists).toBe(false);
});
