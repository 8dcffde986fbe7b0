import { useEffect, useState } from 'react';
import { maxBy, noop } from '@/tree-shaken/es-toolkit';
import { useCallController } from './useCallController';

const POLL_INTERVAL_MS = 600;
const MIN_SPEECH_LEVEL = 0.03;
/** Bridges the pauses between words. */
const HOLD_MS = 1_500;

/** `participantId` is the most recent speaker, and stays so through silence. */
type ActiveSpeaker = { participantId: string | undefined; isSpeaking: boolean };

export function useActiveSpeaker(isEnabled: boolean): ActiveSpeaker {
  const controller = useCallController();
  const [participantId, setParticipantId] = useState<string>();
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let lastSpeechMs = 0;

    async function detectSpeaker(): Promise<void> {
      const levels = (await controller.getSession()?.transport?.readAudioLevels()) ?? [];
      const loudest = maxBy(levels, ({ level }) => level);
      if (loudest && loudest.level >= MIN_SPEECH_LEVEL) {
        lastSpeechMs = Date.now();
        setParticipantId(loudest.participantId);
      }
      setIsSpeaking(Date.now() - lastSpeechMs < HOLD_MS);
    }

    // A connection that closes during the read rejects it, and the next poll reads the others.
    const timer = setInterval(() => detectSpeaker().catch(noop), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controller, isEnabled]);

  return { participantId, isSpeaking };
}
