import { getOrderStage, listOrderActions } from '@xincheng/domain';

const MAIN_ACTIONS_BY_STAGE = {
  awaiting_quote: 'quote',
  awaiting_acceptance: 'accept_quote',
  awaiting_payment: 'report_transfer',
  awaiting_confirmation: 'confirm_transfer',
  awaiting_start: 'start',
  awaiting_refund: 'confirm_refund',
  in_progress: 'complete',
};

/** Returns the action that moves `order` on, or undefined while it is not the turn of `role`. */
export function findMainAction(order, role) {
  const stageAction = MAIN_ACTIONS_BY_STAGE[getOrderStage(order)];
  return listOrderActions(order, role).find((action) => action === stageAction);
}

export function listOtherActions(order, role) {
  const mainAction = findMainAction(order, role);
  return listOrderActions(order, role).filter((action) => action !== mainAction);
}
