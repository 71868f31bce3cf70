import { AppError, getAvailableFen } from '@xincheng/domain';

export function assertFundsAvailable(company, amountFen) {
  const availableFen = getAvailableFen(company);
  if (amountFen > availableFen) {
    throw new AppError(
      'wallet_insufficient_funds',
      `amountFen ${amountFen} exceeds availableFen ${availableFen} of company ${company.id}`,
      { availableFen, shortfallFen: amountFen - availableFen },
    );
  }
}

/** Throws `wallet_request_conflict` unless a repeated request has the content of the first. */
export function assertSameRequest(isSame, requestId) {
  if (!isSame) {
    throw new AppError('wallet_request_conflict', `Request ${requestId} exists with other content`);
  }
}
