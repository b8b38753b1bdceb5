import {settle} from '../../test/phone/process';
import {sound} from '../../test/phone/sound';
import {speech, voice} from '../../test/phone/speech';
import {system} from '../../test/phone/system';
import {ringAlarm} from './alarm';
import {holdSound} from './audioMode';
import {announce, isReading, read, stopAnnouncing, stopReading} from './speech';

const words = (text, language = 'en') => ({
  language,
  rate: 1,
  textIn: (spoken) => (spoken === language ? text : `${text} (${spoken})`),
});
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (action) => (action(), settle());
const voicesUsed = () => speech.requests.map((request) => request.voice);

afterEach(async () => {
  stopReading();
  stopAnnouncing();
  // The set-up has just cleared the timer that brings the music back.
  holdSound().release();
  await wait(5000);
});

test('a reading says whether it was spoken or stopped', async () => {
  const first = read(words('Chop'));
  await settle();
  const second = read(words('Stir'));
  await settle();
  expect(speech.saying()).toEqual(['Stir']);
  speech.finish();
  expect(await Promise.all([first, second])).toEqual(['stopped', 'spoken']);
});

test('music is lowered for speech and for the alarm, and comes back after both', async () => {
  await after(() => read(words('Chop')));
  expect([sound.ducksMusic(), sound.chimes()]).toEqual([true, 0]);
  speech.finish();
  await wait(1000);
  expect(sound.ducksMusic()).toBe(false);

  const stopRinging = ringAlarm();
  await after(() => announce(words('Time is up')));
  speech.finish();
  await wait(1000);
  expect(sound.chimes()).toBe(1);
  stopRinging();
  await wait(1000);
  expect([sound.ducksMusic(), sound.players]).toEqual([false, []]);
});

describe('a reading that was cut off', () => {
  beforeEach(() => after(() => read(words('Chop'))));

  test('is read again after a nudge', async () => {
    await after(() => announce(words('Stir')));
    expect([speech.saying(), isReading()]).toEqual([['Stir'], true]);
    await after(speech.finish);
    expect(speech.saying()).toEqual(['Chop']);
  });

  test('waits out an alarm, and a nudge within it', async () => {
    await after(() => announce(words('Time is up'), {repeats: true}));
    await after(speech.finish);
    await after(() => announce(words('Stir')));
    await after(speech.finish);
    expect(speech.saying()).toEqual([]);
    await after(stopAnnouncing);
    expect(speech.saying()).toEqual(['Chop']);
  });

  test('is dropped once it has been stopped', async () => {
    await after(() => announce(words('Time is up'), {repeats: true}));
    await after(stopReading);
    expect(speech.saying()).toEqual(['Time is up']);
    await after(stopAnnouncing);
    expect(speech.saying()).toEqual([]);
  });
});

describe('the voice', () => {
  test.each([
    ['en-GB', 'en', 'en-GB'],
    ['en-NZ', 'en', 'en-GB'],
    ['fr-CA', 'fr', 'fr-CA'],
    ['en-CA', 'fr', 'fr-CA'],
    ['es-MX', 'es', 'es-MX'],
    ['es-AR', 'es', 'es-MX'],
    ['de-DE', 'es', 'es-ES'],
  ])('on a device set to %s, %s is read by %s', async (locale, language, expected) => {
    system.locale = locale;
    speech.voices = ['en-US', 'en-GB', 'fr-FR', 'fr-CA', 'es-MX', 'es-ES'].map((tag) =>
      voice(tag, tag),
    );
    await after(() => read(words('Chop', language)));
    expect(voicesUsed()).toEqual([expected]);
  });

  test('that needs the network is never given the text', async () => {
    speech.voices = [
      voice('fr-fr-x-frb-network', 'fr-FR'),
      {...voice('flagged', 'en-US'), localService: false},
    ];
    expect(await read(words('Hachez', 'fr'))).toBe('noVoice');
    expect(speech.requests).toEqual([]);
  });

  test('that is not downloaded gives way to another accent, and then to English', async () => {
    speech.missing = ['french', 'canadian'];
    await after(() => read(words('Hachez', 'fr')));
    expect(voicesUsed()).toEqual(['french', 'canadian', 'english']);
    expect(speech.saying()).toEqual(['Hachez (en)']);
  });

  test('of a dead engine is reported, and does not leave the button on Stop', async () => {
    speech.dead = true;
    const outcome = read(words('Chop'));
    await wait(4000);
    expect([await outcome, isReading()]).toEqual(['failed', false]);
  });
});
