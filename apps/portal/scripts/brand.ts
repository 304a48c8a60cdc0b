import path from 'node:path';
import { brand } from '../src/config/brand';
import { WEB_ICONS, writeIcons } from './brand/icons';

void writeIcons(path.resolve(__dirname, '..'), brand, WEB_ICONS);
