import type en from '../en/counter';

export default {} satisfies typeof en;
