import type en from '../en/staff';

/** Model-translated. */
export default { dashboard: { title: 'Panel' } } satisfies typeof en;
