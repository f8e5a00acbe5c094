import { findSpeechProblem, type SpeechProblem } from '../speech/speechProblem';
import { useServices } from './useServices';
import { useStore } from './useStore';

export function useSpeechProblem(): SpeechProblem | null {
  const { speechPlayer, voices } = useServices();
  return findSpeechProblem(useStore(speechPlayer), useStore(voices));
}
