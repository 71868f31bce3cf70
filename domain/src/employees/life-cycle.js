import { AppError } from '../core/errors.js';

/**
 * The status after each event that a status allows. A rehire skips probation, which an employer may
 * set only once for a person (Labor Contract Law, Article 19).
 */
const TRANSITIONS = {
  onboarding: { onboard: 'probation', leave: 'left' },
  probation: { confirm: 'active', transfer: 'probation', leave: 'left' },
  active: { transfer: 'transferred', leave: 'left' },
  transferred: { transfer: 'transferred', leave: 'left' },
  left: { onboard: 'active' },
};

export const LIFE_EVENT_KINDS = ['onboard', 'confirm', 'transfer', 'leave'];
export const EMPLOYEE_STATUSES = Object.keys(TRANSITIONS);
/** The statuses that count towards the headcount and may receive a grant. */
export const CURRENT_EMPLOYEE_STATUSES = EMPLOYEE_STATUSES.filter((status) => status !== 'left');

export const PROBATION_REMINDER_DAY_COUNT = 30;

export function listAllowedLifeEvents(status) {
  return Object.keys(TRANSITIONS[status]);
}

export function isCurrentEmployee({ status, isArchived }) {
  return !isArchived && CURRENT_EMPLOYEE_STATUSES.includes(status);
}

/** True when wallet records refer to the employee, so that a delete archives the record. */
export function isArchivedOnDelete({ hasGrants, walletUserId }) {
  return Boolean(hasGrants || walletUserId);
}

export function getInitialEmployeeStatus({ hireDate, probationEndDate }, today) {
  if (hireDate > today) return 'onboarding';
  return probationEndDate && probationEndDate >= today ? 'probation' : 'active';
}

/** Returns the first day that the next event may have, or null before the employee has started. */
export function getEarliestLifeEventDate({ status, hireDate, lastEventDate }) {
  return status === 'onboarding' ? null : (lastEventDate ?? hireDate);
}

/** Returns the Employee fields that `event` changes, or throws `employee_transition_refused`. */
export function applyLifeEvent(employee, event) {
  const status = employee.isArchived ? undefined : TRANSITIONS[employee.status][event.kind];
  if (!status) {
    const state = employee.isArchived ? 'archived' : employee.status;
    throw new AppError(
      'employee_transition_refused',
      `Event ${event.kind} is not allowed for an employee who is ${state}`,
    );
  }
  if (employee.status === 'onboarding' && event.kind === 'onboard') {
    const hireDate = event.date;
    const hasProbation =
      Boolean(employee.probationEndDate) && employee.probationEndDate >= hireDate;
    return hasProbation
      ? { status, hireDate }
      : { status: 'active', hireDate, probationEndDate: null };
  }
  const department = event.kind === 'transfer' ? event.department : employee.department;
  return { status, department, lastEventDate: event.date };
}
