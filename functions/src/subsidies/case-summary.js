import { createTextSchema, findCity, getOrderThreadId, matchOrderPolicies } from '@xincheng/domain';
import * as v from 'valibot';

import { listSubsidies } from './matches.js';
import { countLinesWithinLimit, runAiTask } from '../ai/index.js';
import { removeUnknownCitations } from '../legal/index.js';
import { requireOrderAccess } from '../orders/index.js';
import { assertAccess, getProfileReference } from '../platform/access.js';
import { findRecord, getToday, listRecords } from '../platform/documents.js';
import { db } from '../platform/firebase.js';

const MESSAGE_COUNT = 40;
const MAX_SUGGESTION_COUNT = 6;

const CASE_SUMMARY_TASK = {
  name: 'case-summary',
  instructions: `You brief an HR and business-services adviser in mainland China on one client order.
Use only the context and the input. State no amount, deadline, statute or policy that they do not contain.
Reply as {"summary", "suggestedMaterials"}.
"summary" says in at most four sentences what the client wants, where the case stands and what to do next.
"suggestedMaterials" lists at most ${MAX_SUGGESTION_COUNT} short names of documents or facts still to ask for, besides context.materials.`,
  schema: v.object({
    summary: createTextSchema(2000),
    suggestedMaterials: v.array(createTextSchema(200)),
  }),
};

/** Returns `{ input, isTrimmed }`: the client's typed answers and the end of the conversation. */
async function loadClientText(cipher, order) {
  const { answers } = cipher.decryptFields(`ServiceOrder/${order.id}`, order.encrypted);
  const messages = await listRecords(
    db
      .collection(`Thread/${getOrderThreadId(order.id)}/Message`)
      .orderBy('createdAt', 'desc')
      .limit(MESSAGE_COUNT),
  );
  // A co-admin's messages stay out: only the order's owner and its adviser are asked for consent.
  const lines = messages
    .filter(({ senderId }) => [order.ownerId, order.advisorId].includes(senderId))
    .filter(({ text, attachment }) => text || attachment)
    .map(({ senderRole, text, attachment }) => `${senderRole}: ${text || `[${attachment.name}]`}`);
  const newestLines = lines.slice(0, countLinesWithinLimit(lines));
  return {
    input: {
      answers: Object.values(answers).join('\n'),
      conversation: newestLines.toReversed().join('\n'),
    },
    isTrimmed: newestLines.length < lines.length,
  };
}

/**
 * Drafts a summary for the order's adviser. The client's words reach the model only when the
 * client has consented too. `missingMaterials` comes from the order, never from the model.
 */
export async function draftCaseSummary({ cipher, llmClient, userId, input }) {
  const { language } = input;
  const { order, role } = await requireOrderAccess(userId, input.orderId);
  assertAccess(role === 'adviser', userId, `the case summary of ${order.id}`);
  const owner = await findRecord(getProfileReference(order.ownerId));
  const hasClientText = Boolean(owner?.aiConsentedAt);
  const clientText = hasClientText
    ? await loadClientText(cipher, order)
    : { input: {}, isTrimmed: false };
  const { matches, citations } = matchOrderPolicies(order, await listSubsidies(), getToday());
  const materials = order.materials.map((item) => ({ ...item, label: item.label[language] }));

  const { status, result, isTrimmed } = await runAiTask({
    llmClient,
    userId,
    language,
    task: CASE_SUMMARY_TASK,
    input: clientText.input,
    context: {
      service: order.serviceName[language],
      status: order.status,
      city: findCity(order.cityCode)?.name[language] ?? null,
      materials,
      policies: matches.map(({ subsidy, state }) => ({
        name: subsidy.name[language],
        state,
        conditions: subsidy.conditions.map(({ label }) => label[language]),
      })),
    },
  });
  const checkText = (text) => removeUnknownCitations(text, citations);
  const draft = result && {
    summary: checkText(result.summary),
    missingMaterials: materials.filter((item) => !item.isProvided).map(({ label }) => label),
    suggestedMaterials: result.suggestedMaterials
      .map(checkText)
      .filter(Boolean)
      .slice(0, MAX_SUGGESTION_COUNT),
    hasClientText,
  };
  return { status, result: draft, isTrimmed: isTrimmed || clientText.isTrimmed };
}
