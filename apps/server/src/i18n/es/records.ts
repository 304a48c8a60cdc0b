import type en from '../en/records';

export default {} satisfies typeof en;
