import type en from '../en/auth';

/** Model-translated. */
export default {} satisfies typeof en;
