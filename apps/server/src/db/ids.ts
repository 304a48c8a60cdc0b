import { v7 } from 'uuid';

/** A UUID that sorts by creation, which breaks ties between records of the same instant. */
export function newId(): string {
  return v7();
}
