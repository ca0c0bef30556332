import { createFileSharer } from '@Adapters/fileSharer';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const EVENT_FILE = { fileName: 'Standup.ics', mimeType: 'text/calendar', content: 'Созвон' };

it('opens the share sheet for a file in the cache directory', async () => {
  await createFileSharer().shareFile(EVENT_FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: new File(Paths.cache, 'Standup.ics').uri,
    type: 'text/calendar',
    failOnCancel: false,
  });
});

it('replaces an earlier file of the same name', async () => {
  await createFileSharer().shareFile({ ...EVENT_FILE, content: 'An earlier, longer version' });

  await createFileSharer().shareFile(EVENT_FILE);

  expect(await new File(Paths.cache, 'Standup.ics').text()).toBe('Созвон');
});

it('shares text as a message', async () => {
  await createFileSharer().shareText('09:00 Tokyo');

  expect(Share.open).toHaveBeenLastCalledWith({ message: '09:00 Tokyo', failOnCancel: false });
});
