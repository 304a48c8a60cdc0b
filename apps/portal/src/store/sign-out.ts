import { send } from '../services/http';
import { signedOut } from './session';
import type { AppThunk } from './store';

/** The device forgets the account at once, whether or not the server can be told. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    void send({ url: '/auth/sign-out', method: 'POST' }, getState().session?.token);
    dispatch(signedOut('chosen'));
  };
}
