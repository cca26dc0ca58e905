import type { Session } from "@/services/session";
import { getSubject, type Write } from "@/test/services/simulation/facts";
import type { SimulatedPhone } from "@/test/services/simulation/simulatedPhone";
import type { User } from "@/services/database/schema/accounts";

export interface ActionContext {
  phone: SimulatedPhone;
  session: Session;
  /** The user of another phone. */
  otherUser: User;
  /** Returns the candidate that the step designates, or undefined if there is none. */
  pickOne<Candidate>(candidates: readonly Candidate[]): Candidate | undefined;
  /** Returns a fact about a new subject. */
  createFact(subjectPrefix: string): string;
  /** Returns `fact` with a new value. */
  changeFact(fact: string): string;
}

/** Returns the writes that it made. */
export type Action = (
  context: ActionContext,
) => Write[] | void | Promise<Write[] | void>;

/** Creates an action on one of the rows that the phone shows. It does nothing if there is none. */
export function createRowAction<Row>(
  getRows: (session: Session) => Row[],
  writeRow: (row: Row, context: ActionContext) => Write[] | void,
): Action {
  return (context) => {
    const row = context.pickOne(getRows(context.session));
    return row && writeRow(row, context);
  };
}

export function describeWrite(
  entityKey: string,
  fact: string,
  parentFact?: string,
): Write[] {
  const parentSubject = parentFact && getSubject(parentFact);
  return [{ entityKey, subject: getSubject(fact), fact, parentSubject }];
}

export function describeDeletion(entityKey: string, fact: string): Write[] {
  return [{ entityKey, subject: getSubject(fact), fact: null }];
}
