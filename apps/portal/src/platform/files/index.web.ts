import { fileCache } from './cache.web';
import { chooseFile } from './input.web';
import type { PickTable, SaveFile } from './types';

export const saveFile: SaveFile = async file => {
  const link = document.createElement('a');
  link.href = fileCache.put(file).uri;
  link.download = file.name;
  link.click();
  return 'done';
};

export const pickTable: PickTable = async () => {
  const file = await chooseFile('.csv,.tsv,.txt,.xlsx,.xls,.ods,.ofx,.qfx,.html,.htm');
  if (!file) return { status: 'cancelled' };
  return {
    status: 'picked',
    file: { name: file.name, size: file.size, appendTo: (form, field) => form.append(field, file) },
  };
};
