import { createLlmClient } from '../../functions/src/clients/llm-client.js';

const SETTING_NAMES = ['LLM_BASE_URL', 'LLM_API_KEY', 'LLM_MODEL'];

/**
 * Lets emulators that this process starts afterwards call the model that the environment
 * configures, if any. Only `npm run dev` calls it. Returns a description of the model in use.
 */
export function enableConfiguredModel() {
  if (!SETTING_NAMES.every((name) => process.env[name])) {
    return `FAKE, its replies are marked. Set ${SETTING_NAMES.join(', ')} for a real one`;
  }
  process.env.XINCHENG_USES_REAL_MODEL = '1';
  return `${process.env.LLM_MODEL} at ${process.env.LLM_BASE_URL}`;
}

/** Returns the dependencies that replace fakes after `enableConfiguredModel`. */
export function createModelOverrides() {
  const { XINCHENG_USES_REAL_MODEL, LLM_BASE_URL, LLM_API_KEY, LLM_MODEL } = process.env;
  if (!XINCHENG_USES_REAL_MODEL) return {};
  return {
    llmClient: createLlmClient({ baseUrl: LLM_BASE_URL, apiKey: LLM_API_KEY, model: LLM_MODEL }),
  };
}
