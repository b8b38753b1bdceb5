import {sound} from './sound';

// Follows expo-speech: utterances queue up, and each lasts until a test ends it or it is stopped.

export const voice = (identifier, language, quality = 'Default') => ({
  identifier,
  name: identifier,
  language,
  quality,
});

const fresh = () => ({
  /** A promise here is a list that is slow to come. */
  voices: [
    voice('english', 'en-US'),
    voice('fr-fr-network', 'fr-FR', 'Enhanced'),
    voice('canadian', 'fr-CA'),
    voice('french', 'fr-FR'),
    voice('spanish', 'es-ES'),
  ],
  /** While Android's engine starts, it holds utterances where `stop` does not reach them. */
  starting: false,
  /** Ids of Android voices that are listed but not downloaded: with no network they report an error. */
  missing: [],
  /** An Android engine that has been shut down calls nothing back. */
  dead: false,
  held: [],
  queue: [],
  /** Everything handed to `speak`, without the callbacks. */
  requests: [],
});

const enqueue = (utterance) => {
  sound.sessionActive = true;
  if (speech.queue.push(utterance) === 1) void Promise.resolve().then(utterance.onStart);
};

export const speech = {
  ...fresh(),

  /** The text being spoken, and then any that waits for it. */
  saying: () => speech.queue.map(({text}) => text),

  finish() {
    speech.queue.shift().onDone?.();
    speech.queue[0]?.onStart?.();
  },

  finishStarting() {
    speech.starting = false;
    speech.held.splice(0).forEach(enqueue);
  },

  reset() {
    void expoSpeech.stop();
    Object.assign(speech, fresh());
  },
};

export const expoSpeech = {
  VoiceQuality: {Default: 'Default', Enhanced: 'Enhanced'},
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => speech.voices,
  speak: (text, options) => {
    speech.requests.push({text, ...JSON.parse(JSON.stringify(options))});
    if (speech.dead) return;
    if (speech.missing.includes(options.voice)) void Promise.resolve().then(options.onError);
    else if (speech.starting) speech.held.push({text, ...options});
    else enqueue({text, ...options});
  },
  stop: async () => speech.queue.splice(0).forEach(({onStopped}) => onStopped?.()),
};
