import { exportRoutes } from '../exports/routes';
import { importRoutes } from '../imports/routes';
import type { Route } from '../route';
import { depositRoutes } from './deposit-routes';
import { statementRoutes } from './statement-routes';

export const tableRoutes: Route[] = [
  ...statementRoutes,
  ...depositRoutes,
  ...importRoutes,
  ...exportRoutes,
];
