import type en from '../en/core';

export default {} satisfies typeof en;
