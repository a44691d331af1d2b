import { selectOptionalLines } from '../domain/optionalLines.js';
import { isAwaitingReply } from '../domain/statuses.js';
import { ValidationError } from '../domain/ValidationError.js';
import { getToday } from '../models/records.js';
import { runCompanyWrite } from '../services/companyWrite.js';
import {
  recordAcceptance,
  recordDecline,
  recordView,
} from '../services/documents/answerProposal.js';
import { getPagePath } from '../services/documents/documentTypes.js';
import { loadDocumentView } from '../services/documents/documentViews.js';
import { renderView } from '../views/renderView.js';

/** A form field is absent, a string, or an array when it is repeated. */
const listValues = field => [field ?? []].flat();

const readAnswerForm = fields => ({
  acceptedName: listValues(fields.acceptedName)[0],
  declineReason: listValues(fields.declineReason)[0],
  selectedItemIds: listValues(fields.selectedItemIds),
});

/** With `form.step`, the totals are those of the form's unsaved selection. */
const renderProposalPage = async (scope, proposal, form = {}) => {
  const selection =
    form.step &&
    isAwaitingReply(proposal, getToday(scope)) &&
    selectOptionalLines(proposal, form.selectedItemIds);
  const view = await loadDocumentView(scope, { ...proposal, ...selection });
  return renderView(view.templateName, { ...view, form });
};

export const showProposalPage = async (request, response) => {
  const { scope, document } = request.publicLink;
  const form = { ...readAnswerForm(request.query), step: request.query.step };
  response.send(await renderProposalPage(scope, document, form));
};

export const markProposalViewed = async (request, response) => {
  const { scope, document } = request.publicLink;
  if (document.status === 'sent') {
    await runCompanyWrite(scope, write => recordView(write, document.id));
  }
  response.status(204).end();
};

const createAnswerController = recordAnswer => async (request, response) => {
  const { scope, document } = request.publicLink;
  const nextDocument = await runCompanyWrite(scope, write =>
    recordAnswer(write, document.id, readAnswerForm(request.body)),
  );
  response.redirect(303, getPagePath(nextDocument));
};

export const acceptProposal = createAnswerController(recordAcceptance);

export const declineProposal = createAnswerController(recordDecline);

/** Shows the proposal again, with the field error or with its closed state. */
export const showRefusedAnswer =
  step => async (error, request, response, next) => {
    if (error instanceof ValidationError) {
      const { scope, document } = request.publicLink;
      const form = {
        ...readAnswerForm(request.body),
        step,
        error: error.message,
      };
      response
        .status(422)
        .send(await renderProposalPage(scope, document, form));
    } else if (error.code === 'proposal_closed') {
      const { scope } = request.publicLink;
      response.status(409).send(await renderProposalPage(scope, error.current));
    } else {
      next(error);
    }
  };

export const showInvoicePage = async (request, response) => {
  const { scope, document } = request.publicLink;
  const view = await loadDocumentView(scope, document, {
    noticeCode: request.query.notice,
  });
  response.send(renderView(view.templateName, view));
};
