import type en from '../en/statements';

export default {} satisfies typeof en;
