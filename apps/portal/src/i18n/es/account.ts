import type en from '../en/account';

/** Model-translated. */
export default { inbox: { title: 'Avisos' }, settings: { title: 'Ajustes' } } satisfies typeof en;
