import type { Route } from '../route';

export const creditRoutes: Route[] = [];
