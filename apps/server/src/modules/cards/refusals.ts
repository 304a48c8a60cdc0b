import { Refusal } from '../../refusal';

export function cardUnavailable(): Refusal {
  return new Refusal('invalid', 'card_unavailable', words => words.cards.unavailable);
}

export function cardInProgress(): Refusal {
  return new Refusal('conflict', 'card_in_progress', words => words.cards.inProgress);
}

export function processorDown(): Refusal {
  return new Refusal('unavailable', 'processor_unavailable', words => words.cards.processorDown);
}

export function badSignature(): Refusal {
  return new Refusal('unauthenticated', 'bad_signature', words => words.cards.badSignature);
}
