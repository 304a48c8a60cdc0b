import { brand } from '../../config/brand';

export const serverUrl: string = brand.serverUrl;
