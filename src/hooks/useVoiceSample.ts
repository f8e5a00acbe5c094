import { useEffect } from 'react';
import { isActiveStatus } from '../speech/playbackState';
import { createVoiceSample } from '../speech/voiceSample';
import { useServices } from './useServices';
import { useStore } from './useStore';

interface VoiceSampleControls {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Keeps a short sample loaded in the speech player while the caller is mounted. */
export function useVoiceSample(): VoiceSampleControls {
  const { speechPlayer, voices } = useServices();
  const isPlaying = isActiveStatus(useStore(speechPlayer).status);

  useEffect(() => {
    const loadSample = () =>
      speechPlayer.loadScript(createVoiceSample(voices.getState().voices));
    loadSample();
    // The first playback loads the voices, which decide the sample's language.
    const unsubscribe = voices.subscribe(loadSample);
    return () => {
      unsubscribe();
      speechPlayer.unloadScript();
    };
  }, [speechPlayer, voices]);

  return {
    isPlaying,
    togglePlayback: () =>
      isPlaying ? speechPlayer.stopPlayback() : speechPlayer.startPlayback(),
  };
}
