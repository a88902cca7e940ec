import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_ASSETS } from '../../assets/sounds';
import { orAfter } from '../helpers/async.helper';

const LOAD_PATIENCE_MS = 2000;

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

// Each player is a whole ExoPlayer, and phones go silent after a few dozen, so they are reused.
function createPool(report) {
  const slots = [];
  const slotOf = (clip) => slots.find((slot) => slot.clipId === clip.id);
  let isReleased = false;

  async function loadClip(clip, wanted) {
    const source = clip.uri ?? SOUND_ASSETS[clip.id];
    let slot = slots.find(({ clipId }) => !wanted.some(({ id }) => id === clipId));
    if (slot) {
      // A player that has finished would start its new clip at once.
      slot.player.pause();
      slot.player.replace(source);
    } else {
      slot = { player: createAudioPlayer(source) };
      slots.push(slot);
    }
    slot.clipId = clip.id;
    slot.player.volume = clip.volume ?? 1;
    try {
      await whenLoaded(slot.player);
    } catch (error) {
      slot.clipId = null;
      throw error;
    }
  }

  return {
    /** Readies these clips, `{ id, uri?, onsetMs?, volume? }`, in place of any others. */
    async load(clips) {
      // Left unset, each hit would pause the player's music.
      await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
      if (isReleased) return;
      await Promise.all(clips.filter((clip) => !slotOf(clip)).map((clip) => loadClip(clip, clips)));
    },

    play(clip) {
      const player = slotOf(clip)?.player;
      // Nothing rewinds a finished player, and `play` alone would leave it silent.
      player?.seekTo((clip.onsetMs ?? 0) / 1000).catch(report);
      player?.play();
    },

    release() {
      isReleased = true;
      for (const { player } of slots.splice(0)) {
        player.remove();
        player.release();
      }
    },
  };
}

export const createSounds = (report) => ({ createPool: () => createPool(report) });
