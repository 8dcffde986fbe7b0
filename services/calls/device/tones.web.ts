import { RING_TIMEOUT_MS } from '@/contract/calls';

type TonePattern = { frequenciesHz: number[]; noteSeconds: number; periodSeconds: number; gain: number };

const RINGTONE: TonePattern = {
  frequenciesHz: [659, 784, 988, 784],
  noteSeconds: 0.22,
  periodSeconds: 2.5,
  gain: 0.2,
};
const RINGBACK: TonePattern = { frequenciesHz: [440], noteSeconds: 1, periodSeconds: 3, gain: 0.08 };
const ATTACK_SECONDS = 0.02;

/** Schedules the whole ring in advance, because a hidden tab's timers are throttled. */
function startTone({ frequenciesHz, noteSeconds, periodSeconds, gain }: TonePattern): () => void {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context);
  const envelope = new GainNode(context, { gain: 0 });
  for (let periodStart = 0; periodStart < RING_TIMEOUT_MS / 1000; periodStart += periodSeconds) {
    frequenciesHz.forEach((frequencyHz, index) => {
      const noteStart = periodStart + index * noteSeconds;
      oscillator.frequency.setValueAtTime(frequencyHz, noteStart);
      envelope.gain
        .setValueAtTime(0, noteStart)
        .linearRampToValueAtTime(gain, noteStart + ATTACK_SECONDS)
        .linearRampToValueAtTime(0, noteStart + noteSeconds - ATTACK_SECONDS);
    });
  }
  oscillator.connect(envelope).connect(context.destination);
  oscillator.start();
  return () => void context.close();
}

export function startRingtone(): () => void {
  return startTone(RINGTONE);
}

export function startRingback(): () => void {
  return startTone(RINGBACK);
}
