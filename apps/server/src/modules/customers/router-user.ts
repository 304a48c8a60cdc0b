import { invalid } from '../../refusal';

const UNIQUE_INDEX = 'customers_router_user';

/** For the `catch` of a write to `customers`. Both engines name the index that refused it. */
export function refuseTakenRouterUser(error: Error): never {
  throw error.message.includes(UNIQUE_INDEX) ? invalid('routerUser', 'routerUserTaken') : error;
}
