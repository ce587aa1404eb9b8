import {
  applyIntents,
  applyResolvedCommands,
  diffDesignSpecs,
  type AskReply,
  type AskRequest,
  type Catalog,
  type DesignIssue,
  type IntentResult,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { requireValidSpec } from '../designs/specValidation';
import { ApiError } from '../http/ApiError';
import { ModelError, type LanguageModel, type ModelMessage } from '../integrations/ai/types';
import { getConsentedModels } from '../users/aiConsent';
import { convertModelError } from './modelErrors';
import { modelOutputSchema, type ModelReply } from './modelReply';
import { buildInstructions, buildRequestMessage, buildRetryMessages } from './prompt';

// Both attempts must end before the app's own timeout of 60 s.
const ATTEMPT_TIMEOUT_MS = 28_000;

const REFUSAL_MESSAGE = 'I can’t help with that. Try describing a kitchen, or a change to this one.';
const NO_CHANGES_MESSAGE = 'The design already matches that, so there’s nothing to change.';

type AskContext = AskRequest & {
  catalog: Catalog;
  instructions: string;
  getLanguageModel: () => Promise<LanguageModel>;
};

/** Asks the model for an edit, and once more if the design rules reject it. */
export async function answerRequest(context: ServerContext, caller: Caller, request: AskRequest): Promise<AskReply> {
  await requireValidSpec(context, request.spec);
  const catalog = await getCatalog(context);
  const instructions = buildInstructions(catalog, caller.accountType);
  const getLanguageModel = async () => (await getConsentedModels(context, caller.userId)).languageModel;
  const askContext = { ...request, catalog, instructions, getLanguageModel };

  const reply = await generateReply(askContext, []);
  if (reply.kind !== 'edit') {
    const message = reply.kind === 'message' ? reply.message.trim() : '';
    return buildMessageReply(request, message || REFUSAL_MESSAGE);
  }
  const result = applyIntents(request.spec, reply.intents, catalog);
  return buildEditReply(askContext, result.ok ? result : await retryEdit(askContext, reply, result.error));
}

async function generateReply(askContext: AskContext, retryMessages: ModelMessage[]): Promise<ModelReply> {
  const { getLanguageModel, catalog, instructions } = askContext;
  const languageModel = await getLanguageModel();
  try {
    const { reply } = await languageModel.generateObject({
      instructions,
      messages: [buildRequestMessage(askContext, catalog), ...retryMessages],
      schema: modelOutputSchema,
      timeoutMs: ATTEMPT_TIMEOUT_MS,
    });
    return reply;
  } catch (error) {
    if (error instanceof ModelError && error.reason === 'refusal') {
      return { kind: 'message', message: REFUSAL_MESSAGE };
    }
    throw convertModelError(error);
  }
}

async function retryEdit(askContext: AskContext, rejectedReply: ModelReply, error: DesignIssue): Promise<IntentResult> {
  const { spec, catalog } = askContext;
  const reply = await generateReply(askContext, buildRetryMessages(rejectedReply, error));
  if (reply.kind === 'edit' && reply.intents.length > 0) {
    return applyIntents(spec, reply.intents, catalog);
  }
  if (reply.kind === 'acceptFix' && error.suggestedFix) {
    return applyResolvedCommands(spec, error.suggestedFix.commands, catalog);
  }
  return { ok: false, error };
}

function buildEditReply(askContext: AskContext, result: IntentResult): AskReply {
  if (!result.ok) {
    throw createRejectionError(result.error.message);
  }
  // A clamped value gets no second attempt, in which the model would choose a size that the user did not ask for.
  if (result.clampMessage) {
    throw createRejectionError(result.clampMessage);
  }
  const { commands, spec } = result;
  const changes = diffDesignSpecs(askContext.spec, spec, askContext.catalog);
  return changes.length > 0
    ? { commands, spec, changes, message: null }
    : buildMessageReply(askContext, NO_CHANGES_MESSAGE);
}

function buildMessageReply({ spec }: AskRequest, message: string): AskReply {
  return { commands: [], spec, changes: [], message };
}

function createRejectionError(reason: string): ApiError {
  return new ApiError({ code: 'editRejected', reason }, `The requested edit violates a design rule: ${reason}`);
}
