import { brand } from '../../config/brand';
import type { ServerUrl } from './types';

export const serverUrl: ServerUrl = brand.serverUrl;
