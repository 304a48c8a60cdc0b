import path from 'node:path';
import { brand } from '../src/config/brand';
import { applyBrand } from './brand/apply';

applyBrand(path.resolve(__dirname, '..'), brand).then(
  () => console.log(`Android, iOS and the web now carry ${brand.name} (${brand.appId}).`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
