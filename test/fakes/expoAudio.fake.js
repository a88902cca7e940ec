import { createEmitter } from '../../src/helpers/emitter.helper';

// expo-audio as its Android source behaves, for the tests of the services that call it.

export const audio = {
  mode: null,
  players: [],
  recorders: [],
  heard: [],
  calls: [],
  failsToStop: false,
};

export async function setAudioModeAsync(mode) {
  audio.mode = mode;
}

export function createAudioPlayer(firstSource) {
  const statuses = createEmitter();
  let source;
  let positionSec;
  let playsWhenReady = false;

  // A sound plays to its end at once here, and nothing rewinds or pauses the player afterwards.
  function run() {
    if (!playsWhenReady || positionSec === null) return;
    audio.heard.push({ source, fromSec: positionSec });
    positionSec = null;
    setImmediate(() => statuses.emit({ didJustFinish: true }));
  }

  const player = {
    isReleased: false,
    addListener: (_name, listener) => ({ remove: statuses.subscribe(listener) }),
    replace(next) {
      [source, positionSec] = [next, 0];
      setImmediate(() =>
        statuses.emit(next === 'damaged' ? { error: 'Source error' } : { isLoaded: true }),
      );
      run();
    },
    async seekTo(seconds) {
      audio.calls.push('seekTo');
      positionSec = seconds;
      run();
    },
    play() {
      audio.calls.push('play');
      playsWhenReady = true;
      run();
    },
    pause: () => (playsWhenReady = false),
    remove() {},
    release: () => (player.isReleased = true),
  };
  if (firstSource) player.replace(firstSource);
  audio.players.push(player);
  return player;
}

class AudioRecorder {
  statuses = createEmitter();
  startedAt = null;

  async prepareToRecordAsync() {
    audio.recorders.push(this);
  }

  addListener(_name, listener) {
    return { remove: this.statuses.subscribe(listener) };
  }

  record({ forDuration }) {
    if (!audio.recorders.includes(this)) return;
    this.startedAt = Date.now();
    this.timer = setTimeout(() => this.stop(), forDuration * 1000);
  }

  getStatus() {
    return {
      isRecording: this.startedAt !== null,
      durationMillis: Date.now() - this.startedAt,
      metering: -20,
    };
  }

  async stop() {
    clearTimeout(this.timer);
    this.startedAt = null;
    const outcome = audio.failsToStop
      ? { hasError: true, error: 'stop failed.' }
      : { url: 'file:///take.m4a' };
    this.statuses.emit({ isFinished: true, ...outcome });
  }

  release() {
    this.isReleased = true;
  }
}

export const AudioModule = { AudioRecorder };
