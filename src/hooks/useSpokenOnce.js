import { useEffect, useEffectEvent } from 'react';
import { createVoice } from '../session/voice';
import { useCore } from './useCore';

/** Speaks `text` when it first has one, and falls silent when the component goes. */
export function useSpokenOnce(text) {
  const { services } = useCore();
  const hasText = Boolean(text);
  const sayWith = useEffectEvent((voice) => voice.say({ text, kind: 'note' }));

  useEffect(() => {
    if (!hasText) return undefined;
    const voice = createVoice(services);
    voice.warmUp();
    sayWith(voice);
    return voice.hush;
  }, [services, hasText]);
}
