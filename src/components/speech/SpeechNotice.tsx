import type { ComponentProps } from 'react';
import { useServices } from '../../hooks/useServices';
import { getLanguageName } from '../../speech/localeNames';
import type { SpeechProblem } from '../../speech/speechProblem';
import { NoticeBanner } from '../ui';

interface Props {
  problem: SpeechProblem;
  /** Primary subtag of the script's language. */
  language: string;
}

export default function SpeechNotice({ problem, language }: Props) {
  const { speechPlayer, voices } = useServices();
  const voiceMissingTitle = `No voice installed for ${getLanguageName(language)}`;
  const retry = { label: 'Retry', onPress: () => speechPlayer.startPlayback() };

  const notices: Record<SpeechProblem, ComponentProps<typeof NoticeBanner>> = {
    emptyScript: {
      title: 'Nothing to read yet',
      message: 'Add some words to your script, then tap Speak.',
    },
    noEngine: {
      title: 'No speech engine on this phone',
      message:
        'Install a text-to-speech app, such as Speech Services by Google, then come back.',
    },
    voiceListFailed: {
      title: 'Couldn’t load voices',
      message: 'The speech engine didn’t respond.',
      action: retry,
    },
    voiceMissing: {
      title: voiceMissingTitle,
      message: 'Install it once and it works offline.',
      action: { label: 'Install', onPress: () => voices.openInstaller() },
    },
    installerUnavailable: {
      title: voiceMissingTitle,
      message:
        'The voice installer didn’t open. Add the voice in your phone’s Settings, under Text-to-speech.',
    },
    engineError: {
      title: 'The voice stopped',
      message: 'Your place is kept.',
      action: retry,
    },
    audioFocusDenied: {
      title: 'Sound is in use',
      message: 'Finish your call, then retry.',
      action: retry,
    },
  };
  return <NoticeBanner {...notices[problem]} />;
}
