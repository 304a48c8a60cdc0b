import type en from '../en/service';

export default {} satisfies typeof en;
