import { callEndpoint } from '@/api/http';
import { assistantEndpoints, type AssistantTurnPage, MAX_MODEL_TIMEOUT_SECONDS } from '@/contract/assistant';

/** Longer than the server may wait for a model before it falls back to the quoted answer. */
const QUESTION_TIMEOUT_MS = (MAX_MODEL_TIMEOUT_SECONDS + 15) * 1000;

export async function askQuestion(question: string): Promise<void> {
  await callEndpoint(
    assistantEndpoints.askQuestion,
    { body: { question } },
    { timeout: QUESTION_TIMEOUT_MS },
  );
}

export function listTurns(before?: number): Promise<AssistantTurnPage> {
  return callEndpoint(assistantEndpoints.listTurns, { query: { before } });
}

export async function clearHistory(): Promise<void> {
  await callEndpoint(assistantEndpoints.clearHistory);
}
