import type en from '../en/operations';

export default {} satisfies typeof en;
