import { createStore } from 'zustand/vanilla';
import { clamp } from '../domain/math';
import { createCameraRig, orbited, zoomed } from '../domain/replay/camera';
import { createEmitter } from '../helpers/emitter.helper';

// The first frame after a pause reports the whole pause as its length.
const MAX_FRAME_MS = 100;

/**
 * The viewer's controls. The playhead and the camera change with every frame, so they live beside
 * the state and cause no render. They also outlive the canvas, which Android can take away.
 */
export function createPlaybackStore(model) {
  const moves = createEmitter();
  let timeMs = 0;
  let rig = createCameraRig(model, 1);
  let chosenCamera = null;

  const camera = () => chosenCamera ?? rig.following(timeMs);

  function moveTo(tMs) {
    timeMs = clamp(tMs, 0, model.durationMs);
    moves.emit(timeMs);
  }

  return createStore((set, get) => {
    function takeOver(nextCamera, view = null) {
      chosenCamera = nextCamera;
      if (view !== get().view) set({ view });
      moves.emit(timeMs);
    }

    return {
      isPlaying: true,
      rate: 1,
      view: 'follow',

      /** Calls the listener with the playhead whenever there is something new to draw. */
      onMove: moves.subscribe,
      timeMs: () => timeMs,
      placement: () => rig.placementOf(camera()),

      fitTo({ width, height }) {
        if (height > 0) rig = createCameraRig(model, width / height);
      },

      advance(frameMs) {
        if (!get().isPlaying) return;
        const nextMs = timeMs + Math.min(frameMs, MAX_FRAME_MS) * get().rate;
        // It comes to rest on the moment of contact, which is the one to study.
        if (nextMs >= model.durationMs) get().scrubTo(model.contact.tMs);
        else moveTo(nextMs);
      },

      togglePlaying() {
        set({ isPlaying: !get().isPlaying });
        const isAtRest = timeMs === model.contact.tMs || timeMs === model.durationMs;
        moveTo(isAtRest ? 0 : timeMs);
      },

      scrubTo(tMs) {
        if (get().isPlaying) set({ isPlaying: false });
        moveTo(tMs);
      },

      setRate: (rate) => set({ rate }),
      setView: (view) => takeOver(view === 'follow' ? null : rig.view(view), view),
      orbitBy: (angles) => takeOver(orbited(camera(), angles)),
      zoomBy: (factor) => takeOver(zoomed(camera(), factor)),
    };
  });
}
