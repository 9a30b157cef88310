import {
  createEntriesResponse,
  listEntries,
  type ParseRequest,
  type ParseResponse,
} from '../../domain/api/parseMessage';
import { OTHER_CATEGORY_ID } from '../../domain/category';
import { ApiError } from './apiError';
import type { ModelClient } from './model/chatClient';
import { createModelResponse } from './model/modelResponse';
import { createPrompt } from './model/prompt';
import { parseWithRules } from './parser/parseWithRules';

/** Keeps the rules' entries and takes only their missing categories from the model, provided that the amounts agree. */
function mergeCategories(ruleResponse: ParseResponse, modelResponse: ParseResponse): ParseResponse {
  const ruleEntries = listEntries(ruleResponse);
  const modelEntries = listEntries(modelResponse);
  if (ruleEntries.some(({ amount }, index) => amount !== modelEntries[index]?.amount)) return ruleResponse;

  const entries = ruleEntries.map((entry, index) =>
    entry.category === OTHER_CATEGORY_ID
      ? { ...entry, category: modelEntries[index]?.category ?? entry.category }
      : entry
  );
  return createEntriesResponse(entries, 'model');
}

/**
 * Answers with the rules when they are certain, else with the model, else with the rules' fallback.
 * Throws `model_unavailable` when only the model could decide and a retry may reach it.
 */
export async function resolveMessage(
  request: ParseRequest,
  { modelClient }: { modelClient: ModelClient }
): Promise<ParseResponse> {
  const { certainty, response: ruleResponse } = parseWithRules(request);
  if (certainty === 'certain') return ruleResponse;

  const result = await modelClient.complete(createPrompt(request));
  if (result.status === 'unavailable' && certainty === 'uncertain') {
    throw new ApiError('model_unavailable', 'The chat model is unavailable');
  }

  const modelResponse = result.status === 'ok' ? createModelResponse(result.value, request) : null;
  if (modelResponse === null) return ruleResponse;
  return certainty === 'categoryUnknown' ? mergeCategories(ruleResponse, modelResponse) : modelResponse;
}
