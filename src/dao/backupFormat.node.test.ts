import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {MAX_BACKUP_BYTES} from '../domain/backup/types';
import {backupText, readBackupFile} from './backupFormat';

// It stands for users' files, so it never changes.
const SAMPLE = readFileSync(join(__dirname, '../../test/backups/v1.json'), 'utf8');
const {app, version, ...CONTENTS} = JSON.parse(SAMPLE);

const read = (content, size = Buffer.byteLength(content)) =>
  readBackupFile({size, bytes: async () => Buffer.from(content)});
const changed = (fields) => JSON.stringify({app, version, ...CONTENTS, ...fields});

test.each([
  ['as released', SAMPLE],
  ['as written today', backupText(CONTENTS)],
  ['with a byte-order mark', `\ufeff${SAMPLE}`],
  ['with CRLF', SAMPLE.replaceAll('\n', '\r\n')],
  ['indented with tabs', JSON.stringify(JSON.parse(SAMPLE), null, '\t')],
  ['with an unknown setting', changed({settings: {...CONTENTS.settings, font: 'serif'}})],
])('a version 1 file %s is read whole', async (_, content) => {
  expect(await read(content)).toEqual({backup: CONTENTS});
});

test('a file that is cut off at any byte says so', async () => {
  const bytes = Buffer.from(SAMPLE.trim());
  for (let length = 1; length < bytes.length; length++)
    expect(await read(bytes.subarray(0, length))).toEqual({fault: 'cutOff'});
});

test.each([
  ['nothing', ' \n', {fault: 'empty'}],
  ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47]), {fault: 'notText'}],
  ['another encoding', Buffer.from(SAMPLE, 'latin1'), {fault: 'notText'}],
  ['prose', 'Eggs, milk', {fault: 'foreign'}],
  ['other JSON', '{"version": 1, "meals": []}', {fault: 'foreign'}],
  ['null', 'null', {fault: 'foreign'}],
  ['a later format', changed({version: 2, meals: 'elsewhere'}), {fault: 'newer'}],
  ['no notes', changed({notes: undefined}), {fault: 'damaged', place: 'notes'}],
  [
    'a rating of 9',
    changed({meals: [{...CONTENTS.meals[0], rating: 9}]}),
    {fault: 'damaged', place: 'meals.0.rating'},
  ],
])('a file that holds %s is refused', async (_, content, reading) => {
  expect(await read(content)).toEqual(reading);
});

test('a file over the limit is refused unread, or once read if its size was not known', async () => {
  const bytes = jest.fn();
  expect(await readBackupFile({size: MAX_BACKUP_BYTES + 1, bytes})).toEqual({fault: 'tooLarge'});
  expect(bytes).not.toHaveBeenCalled();
  expect(await read(SAMPLE.padEnd(MAX_BACKUP_BYTES + 1), 0)).toEqual({fault: 'tooLarge'});
});
