import type en from '../en/transfers';

export default {} satisfies typeof en;
