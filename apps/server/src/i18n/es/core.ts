import type en from '../en/core';

export default {
  outdated: 'Alguien cambió este registro mientras tanto. Revisa los cambios y guarda de nuevo.',
} satisfies typeof en;
