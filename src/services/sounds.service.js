import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_ASSETS } from '../../assets/sounds';
import { orAfter } from '../helpers/async.helper';

const LOAD_PATIENCE_MS = 2000;

// In a dev build a bundled sound is an address on Metro, which each rewind would fetch again.
const fileOf = async (clip) =>
  clip.uri ?? (await Asset.fromModule(SOUND_ASSETS[clip.id]).downloadAsync()).localUri;

function whenLoaded(player) {
  let subscription;
  const loaded = new Promise((resolve, reject) => {
    subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(status.error));
      else if (status.isLoaded) resolve();
    });
  });
  // A slow file is no reason to hold up a session: it plays once it is ready.
  return orAfter(loaded, LOAD_PATIENCE_MS).finally(() => subscription.remove());
}

/**
 * A player that waits at the start of its clip. A seek makes Media3 build its audio track again,
 * which it does while paused too, so seeking after a sound leaves only `play` for the next one.
 */
function createSlot(report) {
  const player = createAudioPlayer(null);
  let clip = null;
  let isCued = false;
  let timer = null;

  function cue() {
    clearTimeout(timer);
    // Nothing pauses a player that has finished, so a seek alone would start it again.
    player.pause();
    player.seekTo((clip?.onsetMs ?? 0) / 1000).catch(report);
    isCued = true;
  }

  const finishes = player.addListener(
    'playbackStatusUpdate',
    ({ didJustFinish }) => didJustFinish && cue(),
  );

  return {
    holds: ({ id }) => clip?.id === id,

    async load(nextClip, file) {
      clip = nextClip;
      clearTimeout(timer);
      player.pause();
      player.replace(file);
      player.volume = clip.volume ?? 1;
      isCued = false;
      try {
        await whenLoaded(player);
      } catch (error) {
        clip = null;
        throw error;
      }
      if (clip === nextClip) cue();
    },

    play() {
      if (!isCued) cue();
      player.play();
      isCued = false;
      if (clip.lengthMs) timer = setTimeout(cue, clip.lengthMs);
    },

    release() {
      clip = null;
      clearTimeout(timer);
      finishes.remove();
      player.remove();
      player.release();
    },
  };
}

// Each player is a whole ExoPlayer, and phones go silent after a few dozen, so they are reused.
function createPool(report) {
  const slots = [];
  const slotOf = (clip) => slots.find((slot) => slot.holds(clip));
  let isReleased = false;

  function spareSlot(wanted) {
    const spare = slots.find((slot) => !wanted.some(slot.holds));
    if (!spare) slots.push(createSlot(report));
    return spare ?? slots.at(-1);
  }

  return {
    /** Readies these clips, `{ id, uri?, onsetMs?, lengthMs?, volume? }`, in place of any others. */
    async load(clips) {
      // Left unset, each hit would pause the player's music.
      await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
      const files = await Promise.all(clips.map(fileOf));
      if (isReleased) return;
      await Promise.all(
        clips.map((clip, index) => slotOf(clip) ?? spareSlot(clips).load(clip, files[index])),
      );
    },

    play: (clip) => slotOf(clip)?.play(),

    release() {
      isReleased = true;
      slots.splice(0).forEach((slot) => slot.release());
    },
  };
}

export const createSounds = (report) => ({ createPool: () => createPool(report) });
